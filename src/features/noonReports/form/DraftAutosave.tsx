import {type ReactElement, useEffect, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {type ReportDraft, writeDraft} from './reportDrafts';
import type {ReportFormValues} from './reportFormValues';
import {getCurrentTime} from '../../../../core/common/time';
import {Caption} from '../../../components/AppText';
import {useDevice} from '../../../device/DeviceServices';

interface DraftAutosaveProps {
  draftKey: string;
  base: ReportDraft['base'];
}

/** Stores the form on every change from the user's first, and shows whether that worked. */
export function DraftAutosave({draftKey, base}: DraftAutosaveProps): ReactElement | null {
  const {storage} = useDevice();
  const {subscribe} = useFormContext<ReportFormValues>();
  const [isStored, setIsStored] = useState<boolean | null>(null);

  useEffect(() => {
    let hasUserEdited = false;
    let writtenJson = '';
    return subscribe({
      formState: {values: true},
      callback: ({values, type}) => {
        hasUserEdited ||= type === 'change';
        const json = JSON.stringify(values);
        if (hasUserEdited && json !== writtenJson) {
          writtenJson = json;
          writeDraft(storage, draftKey, {savedAt: getCurrentTime(), values, base}).then(
            () => setIsStored(true),
            () => setIsStored(false),
          );
        }
      },
    });
  }, [subscribe, storage, draftKey, base]);

  return isStored === null ? null : (
    <Caption color={isStored ? 'onHeaderSecondary' : 'accent'} style={styles.status}>
      {isStored ? 'Draft saved' : 'Draft not saved'}
    </Caption>
  );
}

const styles = StyleSheet.create({status: {paddingHorizontal: 8}});
