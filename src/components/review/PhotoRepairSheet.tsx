import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getFullBodyImageKey } from '../../domain/reviewCards';
import { useUserStores } from '../../stores/AppStoresContext';
import type { PhotoSource } from '../../stores/photoIntakeStore';
import { useReviewActions } from '../../stores/reviewHooks';
import type { Item } from '../../types/records';
import { ItemImage } from '../common/ItemImage';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

type Props = { item: Item; isOpen: boolean; onClose: () => void };

export function PhotoRepairSheet({ item, isOpen, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { pickPhotos } = useUserStores().photoIntakeStore.actions;
  const { keepOriginalPhoto, processAgain } = useReviewActions();

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const replacePhoto = (source: PhotoSource): void =>
    void pickPhotos(source, { itemId: item.id, closetId: item.closetId, processingMode: 'single' });

  return (
    <Sheet
      title="Fix the photo"
      description="The item keeps its details and history."
      isOpen={isOpen}
      onClose={onClose}
    >
      {item.status === 'review' && <ItemImage item={item} size="full" style={styles.preview} />}
      <OptionRow
        icon="crop-rotate"
        title={getFullBodyImageKey(item) ? 'Adjust the crop' : 'Crop or rotate'}
        description="Frame it and we’ll cut it out again"
        onPress={closeAndRun(() => navigation.navigate('Crop', { itemId: item.id }))}
      />
      {item.cutoutImageKey ? (
        <OptionRow
          icon="image-outline"
          title="Use original photo"
          description="Show it with its background"
          onPress={closeAndRun(() => keepOriginalPhoto(item))}
        />
      ) : (
        <OptionRow
          icon="creation"
          title="Remove the background"
          description="Try a cutout of this photo"
          onPress={closeAndRun(() => processAgain(item))}
        />
      )}
      <OptionRow
        icon="camera-retake-outline"
        title="Retake the photo"
        onPress={closeAndRun(() => replacePhoto('camera'))}
      />
      <OptionRow
        icon="image-multiple-outline"
        title="Replace from gallery"
        onPress={closeAndRun(() => replacePhoto('gallery'))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 2 },
});
