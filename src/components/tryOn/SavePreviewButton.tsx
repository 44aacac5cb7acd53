import { useState, type ReactElement } from 'react';
import { getUserDirectories } from '../../services/cache/userDirectories';
import { playSuccessHaptic } from '../../services/haptics';
import { useUserStores } from '../../stores/AppStoresContext';
import { useToast } from '../../stores/useToast';
import { layoutStyles } from '../../styles/layoutStyles';
import { Button } from '../common/Button';
import { GalleryDeniedSheet } from '../common/GalleryDeniedSheet';

type Props = { imageKey: string };

export function SavePreviewButton({ imageKey }: Props): ReactElement {
  const { userId, imageCache, services } = useUserStores();
  const { showToast } = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  async function savePreview(): Promise<void> {
    const { photoFiles, gallery } = services;
    setIsSaving(true);
    try {
      // The gallery takes the format from the extension, which is .webp for every cached image.
      const cachedUri = await imageCache.getLocalUri(imageKey);
      const { path } = await photoFiles.preparePhoto(cachedUri, getUserDirectories(userId).temporary);
      const result = await gallery.saveImage(photoFiles.getUri(path));
      await photoFiles.deleteFile(path);
      if (result === 'denied') return setIsGalleryDenied(true);
      playSuccessHaptic();
      showToast({ message: 'Saved to your photos' });
    } catch {
      showToast({ message: 'Couldn’t save the preview.', actionLabel: 'Retry', onAction: savePreview });
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <>
      <Button
        icon="tray-arrow-down"
        label="Save to gallery"
        isLoading={isSaving}
        onPress={savePreview}
        style={layoutStyles.fill}
      />
      <GalleryDeniedSheet
        description="Allow it to add photos in your phone’s settings. The preview stays here until you discard it."
        isOpen={isGalleryDenied}
        onClose={() => setIsGalleryDenied(false)}
      />
    </>
  );
}
