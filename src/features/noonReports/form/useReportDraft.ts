import {useEffect, useState} from 'react';
import {toast} from 'sonner-native';

import {readDraft, type ReportDraft} from './reportDrafts';
import {useDevice} from '../../../device/DeviceServices';
import {useUnsavedPhotoRemoval} from '../../photos/useUnsavedPhotoRemoval';
import {confirmStored} from '../../syncStatus/storageFailure';

interface DraftState {
  /** The draft that was stored when the component mounted; undefined while it is being read. */
  draft: ReportDraft | null | undefined;
  /** Asks, then deletes the draft and the files of its `photoIds`. */
  discardDraft: (photoIds: string[]) => Promise<void>;
}

export function useReportDraft(draftKey: string): DraftState {
  const {storage, requestConfirmation} = useDevice();
  const deleteUnsavedPhotos = useUnsavedPhotoRemoval();
  const [draft, setDraft] = useState<ReportDraft | null>();

  useEffect(() => {
    readDraft(storage, draftKey).then(setDraft, () => {
      toast.error('The phone’s storage cannot be read', {
        description: 'An earlier draft may be missing.',
      });
      setDraft(null);
    });
  }, [storage, draftKey]);

  async function discardDraft(photoIds: string[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'What you typed into it is deleted.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed && (await confirmStored(storage.removeItem(draftKey)))) {
      setDraft(null);
      await deleteUnsavedPhotos(photoIds);
    }
  }

  return {draft, discardDraft};
}
