import { Image } from 'expo-image';
import { useRef, type ReactElement, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { getItemAspectRatio } from '../../domain/itemImage';
import type { CollagePlacement, Item } from '../../types/records';
import { getPlacementStyle } from './placementStyle';

export const EXPORT_SIZE = { width: 1080, height: 1440 };

export type ExportLayer = { item: Item; placement: CollagePlacement; source: { uri: string } };

type Props = {
  ref: Ref<View>;
  backgroundColor: string;
  /** Back to front. */
  layers: ExportLayer[];
  /** Called once every layer is drawn. */
  onDisplay: () => void;
  onError: (error: Error) => void;
};

/**
 * The collage off screen, at the export's own pixel size. A capture of the editor would be scaled up on most
 * phones, and could hold a selection outline or an image that is still loading.
 */
export function CollageExportView({ ref, backgroundColor, layers, onDisplay, onError }: Props): ReactElement {
  const displayedItemIds = useRef(new Set<string>());
  const width = EXPORT_SIZE.width / PixelRatio.get();
  const height = EXPORT_SIZE.height / PixelRatio.get();

  function handleDisplay(itemId: string): void {
    displayedItemIds.current.add(itemId);
    if (displayedItemIds.current.size === layers.length) onDisplay();
  }

  return (
    <View aria-hidden style={[styles.offscreen, { left: -2 * width }]}>
      <View ref={ref} collapsable={false} style={[styles.canvas, { width, height, backgroundColor }]}>
        {layers.map(({ item, placement, source }) => (
          <View key={item.id} style={getPlacementStyle(placement, getItemAspectRatio(item))}>
            <Image
              testID="collage-export-image"
              source={source}
              contentFit="contain"
              loading="eager"
              style={StyleSheet.absoluteFill}
              onDisplay={() => handleDisplay(item.id)}
              onError={({ error }) => onError(new Error(`A collage image failed to load: ${error}`))}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, pointerEvents: 'none' },
  canvas: { overflow: 'hidden' },
});
