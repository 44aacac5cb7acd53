import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import type { View } from 'react-native';
import { listPlacedItems } from '../../domain/collage/collageLayout';
import { getItemImageKey } from '../../domain/itemImage';
import { ApiError } from '../../services/api/apiError';
import { useUserStores } from '../../stores/AppStoresContext';
import type { CollageLayout, Item } from '../../types/records';
import { CollageExportView, EXPORT_SIZE, type ExportLayer } from './CollageExportView';

type CollageCapture = {
  /** Render this within the screen. */
  exportView: ReactElement | null;
  /** Resolves to the URI of a PNG. Await each call before making the next. */
  captureCollage: (items: Item[], layout: CollageLayout) => Promise<string>;
};

type ExportProps = Omit<ComponentProps<typeof CollageExportView>, 'ref'>;

const DISPLAY_TIMEOUT_MS = 15_000;

export function useCollageCapture(): CollageCapture {
  const { imageCache, services } = useUserStores();
  const viewRef = useRef<View>(null);
  const [exportProps, setExportProps] = useState<ExportProps | null>(null);

  function downloadLayers(items: Item[], layout: CollageLayout): Promise<ExportLayer[]> {
    const downloads = listPlacedItems(items, layout).map(async (placedItem) => ({
      ...placedItem,
      source: { uri: await imageCache.getLocalUri(getItemImageKey(placedItem.item)) },
    }));
    return Promise.all(downloads).catch((error: unknown) => {
      throw new ApiError({
        code: 'network_failure',
        message: `A collage image failed to download: ${error}`,
      });
    });
  }

  async function captureCollage(items: Item[], layout: CollageLayout): Promise<string> {
    const layers = await downloadLayers(items, layout);
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise<void>((onDisplay, onError) => {
        const timeoutError = new Error(`The collage was not displayed within ${DISPLAY_TIMEOUT_MS} ms`);
        timer = setTimeout(() => onError(timeoutError), DISPLAY_TIMEOUT_MS);
        setExportProps({ backgroundColor: layout.backgroundColor, layers, onDisplay, onError });
      });
      return await services.viewCapture.captureView(viewRef, EXPORT_SIZE);
    } finally {
      clearTimeout(timer);
      setExportProps(null);
    }
  }

  return { captureCollage, exportView: exportProps && <CollageExportView ref={viewRef} {...exportProps} /> };
}
