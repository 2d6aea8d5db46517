import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import {type ReactElement, useEffect, useState} from 'react';
import {useFormContext} from 'react-hook-form';

import {PhotoThumbnails} from './PhotoThumbnails';
import {useUnsavedPhotoRemoval} from './useUnsavedPhotoRemoval';
import {Button} from '../../components/Button';
import {Row, Stack} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useField} from '../../components/form/useField';
import {type PhotoSource, useDevice} from '../../device/DeviceServices';

interface PhotoFieldProps {
  /** The form value at this path is an array of photo ids. */
  name: string;
  maxCount: number;
}

export function PhotoField({name, maxCount}: PhotoFieldProps): ReactElement {
  const {photos, openAppSettings} = useDevice();
  const {getValues} = useFormContext<Record<string, string[]>>();
  const {value: photoIds, setValue} = useField<string[]>(name);
  const deleteUnsavedPhotos = useUnsavedPhotoRemoval();
  const [problem, setProblem] = useState<'denied' | 'failed' | null>(null);

  useEffect(() => {
    photos.recoverPendingPhoto().then(
      photoId => photoId && setValue([...getValues(name), photoId].slice(-maxCount)),
      () => setProblem('failed'),
    );
  }, [photos, getValues, setValue, name, maxCount]);

  async function addPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await photos.pickPhoto(source);
      setProblem(result.status === 'denied' ? 'denied' : null);
      if (result.status === 'picked') {
        setValue([...getValues(name), result.photoId]);
      }
    } catch {
      setProblem('failed');
    }
  }

  function removePhoto(photoId: string): void {
    setValue(photoIds.filter(id => id !== photoId));
    deleteUnsavedPhotos([photoId]);
  }

  return (
    <Stack gap={12}>
      {photoIds.length > 0 && <PhotoThumbnails photoIds={photoIds} onRemove={removePhoto} />}
      {photoIds.length < maxCount && (
        <Row canWrap>
          <Button
            variant="secondary"
            isCompact
            isFlexible
            icon={Camera}
            label="Take photo"
            onPress={() => addPhoto('camera')}
          />
          <Button
            variant="secondary"
            isCompact
            isFlexible
            icon={Images}
            label="From gallery"
            onPress={() => addPhoto('gallery')}
          />
        </Row>
      )}
      {problem === 'denied' && (
        <Notice
          tone="warning"
          icon={CameraOff}
          title="Camera access is off."
          message="Allow it for Noonmark in the phone’s settings. You can still save without a photo."
          actions={[{label: 'Open settings', onPress: openAppSettings}]}
        />
      )}
      {problem === 'failed' && (
        <Notice
          tone="danger"
          title="The photo was not added."
          message="The phone’s storage may be full. Free some space and try again."
        />
      )}
    </Stack>
  );
}
