import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../services/api/errorMessages';
import { playSuccessHaptic } from '../../services/haptics';
import { useDeviceServices } from '../../stores/AppStoresContext';
import { useToast } from '../../stores/useToast';
import type { CollageLayout, Item } from '../../types/records';
import { Button } from '../common/Button';
import { GalleryDeniedSheet } from '../common/GalleryDeniedSheet';
import { IconButton } from '../common/IconButton';
import { useCollageCapture } from './useCollageCapture';

type Props = { title: string; items: Item[]; layout: CollageLayout };

/** Save to device and Share image, for a BottomBar. */
export function CollageExportButtons({ title, items, layout }: Props): ReactElement {
  const { gallery, sharing } = useDeviceServices();
  const { showToast } = useToast();
  const { captureCollage, exportView } = useCollageCapture();
  const [isExporting, setIsExporting] = useState(false);
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  async function exportCollage(deliverImage: (uri: string) => Promise<void>): Promise<void> {
    setIsGalleryDenied(false);
    setIsExporting(true);
    try {
      await deliverImage(await captureCollage(items, layout));
    } catch (error) {
      showToast({ message: `Couldn’t export the collage. ${getErrorMessage(error)}` });
    } finally {
      setIsExporting(false);
    }
  }

  async function saveImage(uri: string): Promise<void> {
    if ((await gallery.saveImage(uri)) === 'denied') return setIsGalleryDenied(true);
    playSuccessHaptic();
    showToast({ message: 'Saved to your photos' });
  }

  function shareImage(uri: string): Promise<void> {
    return sharing.shareFile(uri, { mimeType: 'image/png', title });
  }

  return (
    <>
      {exportView}
      <IconButton
        variant="square"
        icon="tray-arrow-down"
        label="Save to device"
        isDisabled={isExporting}
        onPress={() => void exportCollage(saveImage)}
      />
      <IconButton
        variant="square"
        icon="export-variant"
        label="Share image"
        isDisabled={isExporting}
        onPress={() => void exportCollage(shareImage)}
      />
      <GalleryDeniedSheet
        description="Allow it to add photos in your phone’s settings, or send the image somewhere else."
        isOpen={isGalleryDenied}
        onClose={() => setIsGalleryDenied(false)}
      >
        <Button
          variant="neutral"
          label="Share image instead"
          onPress={() => void exportCollage(shareImage)}
        />
      </GalleryDeniedSheet>
    </>
  );
}
