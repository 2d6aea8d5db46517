import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';

import {type CiiRows, isDefaultTable} from './ciiRows';
import {useCiiTableEdit} from './useCiiTableEdit';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../../../core/cii/defaultCiiReference';
import type {CiiReference} from '../../../api/generated';
import {Notice} from '../../../components/Notice';
import {useDevice} from '../../../device/DeviceServices';
import {showResultToast} from '../../syncStatus/useFormCompletion';
import {describeVersionOrigin, RECALCULATION_NOTE} from '../versionTexts';

interface VersionNoticeProps {
  displayedTable: CiiReference;
  currentTable: CiiReference;
  onShowCurrent: () => void;
}

/** Says where the displayed version came from, and offers to restore it or the IMO defaults. */
export function VersionNotice(props: VersionNoticeProps): ReactElement {
  const {displayedTable, currentTable, onShowCurrent} = props;
  const {version, rows} = displayedTable;
  const {requestConfirmation} = useDevice();
  const saveEdit = useCiiTableEdit(currentTable.rows);
  const originText = `${describeVersionOrigin(displayedTable)}.`;

  async function confirmRestoration(sourceName: string, restoredRows: CiiRows): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Restore ${sourceName}?`,
      message: `This replaces all rows and reduction factors, as a new version. ${RECALCULATION_NOTE}`,
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      const result = await saveEdit({
        selectAffectedValues: tableRows => tableRows,
        applyEdit: () => restoredRows,
      });
      showResultToast(result, `Restored ${sourceName}`);
      onShowCurrent();
    }
  }

  if (version !== currentTable.version) {
    return (
      <Notice
        tone="primary"
        icon={History}
        title="An earlier version, read-only."
        message={originText}
        actions={[
          {label: 'Show current', onPress: onShowCurrent},
          {label: 'Restore', onPress: () => confirmRestoration(`version ${version}`, rows)},
        ]}
      />
    );
  }
  if (isDefaultTable(rows)) {
    return <Notice tone="success" icon={Check} title="These are the IMO defaults." />;
  }
  return (
    <Notice
      tone="warning"
      title="Differs from the IMO defaults."
      message={originText}
      actions={[
        {
          label: 'Restore IMO defaults',
          icon: RotateCcw,
          onPress: () => confirmRestoration('the IMO defaults', DEFAULT_CII_REFERENCE_ROWS),
        },
      ]}
    />
  );
}
