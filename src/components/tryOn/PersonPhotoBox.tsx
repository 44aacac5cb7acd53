import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useDeviceServices } from '../../stores/AppStoresContext';
import { useSelectedPersonPhoto, useTryOn } from '../../stores/tryOnHooks';
import { useToast } from '../../stores/useToast';
import { StoredImage } from '../common/StoredImage';
import { PersonPhotoSheet } from './PersonPhotoSheet';
import { SelectionBox } from './SelectionBox';

export function PersonPhotoBox(): ReactElement {
  const { photoPicker } = useDeviceServices();
  const { addPhoto, isUploadingPhoto } = useTryOn();
  const photo = useSelectedPersonPhoto();
  const { showToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function uploadPhoto(photoUri: string): void {
    addPhoto(photoUri).catch((error: unknown) =>
      showToast({
        message: getErrorMessage(error),
        actionLabel: 'Retry',
        onAction: () => uploadPhoto(photoUri),
      }),
    );
  }

  async function pickPhoto(source: 'camera' | 'gallery'): Promise<void> {
    let result = await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromGallery(1));
    if (result.status === 'denied') {
      showToast({ message: 'Camera access is off. Choose from your gallery instead.' });
      result = await photoPicker.pickFromGallery(1);
    }
    if (result.status === 'picked' && result.uris[0]) uploadPhoto(result.uris[0]);
  }

  function handleAddPhoto(source: 'camera' | 'gallery'): void {
    setIsSheetOpen(false);
    pickPhoto(source).catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  }

  const idleCaption = photo ? 'Private to you' : 'Add a full-length photo';
  return (
    <>
      <SelectionBox
        icon="camera-plus-outline"
        title="Your photo"
        caption={isUploadingPhoto ? 'Uploading…' : idleCaption}
        isLoading={isUploadingPhoto}
        onPress={() => setIsSheetOpen(true)}
      >
        {photo && (
          <StoredImage
            imageKey={photo.imageKey}
            contentFit="cover"
            contentPosition="top"
            style={StyleSheet.absoluteFill}
          />
        )}
      </SelectionBox>
      <PersonPhotoSheet
        isOpen={isSheetOpen}
        onAddPhoto={handleAddPhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
