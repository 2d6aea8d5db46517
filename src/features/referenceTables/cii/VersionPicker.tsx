import History from 'lucide-react-native/icons/history';
import {type ReactElement, useState} from 'react';

import {useListCiiReferenceVersionsQuery} from '../../../api/generated';
import {OptionSheet} from '../../../components/OptionSheet';
import {PillButton} from '../../../components/PillButton';
import {describeVersionOrigin} from '../versionTexts';

interface VersionPickerProps {
  /** Undefined stands for the current version, here and in `onSelect`. */
  version: number | undefined;
  currentVersion: number;
  onSelect: (version: number | undefined) => void;
}

/** Renders nothing while the table has only one version. */
export function VersionPicker({
  version,
  currentVersion,
  onSelect,
}: VersionPickerProps): ReactElement | null {
  const {data: versions = []} = useListCiiReferenceVersionsQuery();
  const [isOpen, setIsOpen] = useState(false);
  if (versions.length < 2) {
    return null;
  }
  return (
    <>
      <PillButton isOnHeader icon={History} label="Versions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Versions"
          options={versions.map(entry => ({
            value: entry.version,
            label: `Version ${entry.version}${entry.version === currentVersion ? ' · in use' : ''}`,
            description: describeVersionOrigin(entry),
          }))}
          selectedValues={[version ?? currentVersion]}
          onSelect={value => onSelect(value === currentVersion ? undefined : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
