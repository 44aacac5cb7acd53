import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { CropEditor } from '../../components/review/CropEditor';
import { CENTER_CROP, FULL_CROP } from '../../domain/cropGeometry';
import { getFullBodyImageKey } from '../../domain/reviewCards';
import type { PhotoEdit } from '../../services/device/deviceServices';
import { playSuccessHaptic } from '../../services/haptics';
import { useUserStores } from '../../stores/AppStoresContext';
import { useRecord } from '../../stores/recordHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { radii, spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';
import type { Item } from '../../types/records';

type ContentProps = { item: Item; isNewItem: boolean; onDone: () => void };

type PhotoDownload = { status: 'loading' | 'failed' } | { status: 'loaded'; uri: string };

function CropContent({ item, isNewItem, onDone }: ContentProps): ReactElement {
  const { imageCache, uploadQueue } = useUserStores();
  const isOnline = useIsOnline();
  // A sync that changes the item's images must not swap the photo under the frame.
  const [{ fullBodyImageKey, imageKey }] = useState(() => {
    const key = getFullBodyImageKey(item) ?? undefined;
    return { fullBodyImageKey: key, imageKey: key ?? item.originalImageKey };
  });
  const [download, setDownload] = useState<PhotoDownload>({ status: 'loading' });

  useEffect(() => {
    if (download.status !== 'loading') return;
    imageCache.getLocalUri(imageKey).then(
      (uri) => setDownload({ status: 'loaded', uri }),
      () => setDownload({ status: 'failed' }),
    );
  }, [imageCache, imageKey, download.status]);

  function submitCrop(uri: string, edit: Required<PhotoEdit>): void {
    uploadQueue.addPhotos([{ step: 'picked', uri, edit }], {
      itemId: isNewItem ? undefined : item.id,
      closetId: item.closetId,
      processingMode: 'single',
      fullBodyImageKey,
      boundingBox: fullBodyImageKey ? edit.crop : undefined,
    });
    playSuccessHaptic();
    onDone();
  }

  if (download.status === 'loaded') {
    const garmentCrop = (!isNewItem && item.boundingBox) || CENTER_CROP;
    return (
      <CropEditor
        photoUri={download.uri}
        initialCrop={fullBodyImageKey ? garmentCrop : FULL_CROP}
        // A marker's position is relative to the unrotated full-body photo.
        canRotate={!fullBodyImageKey}
        submitLabel={fullBodyImageKey ? 'Cut out this piece' : 'Cut out again'}
        onSubmit={(edit) => submitCrop(download.uri, edit)}
      />
    );
  }
  if (download.status === 'loading') return <Skeleton style={styles.skeleton} />;
  return (
    <EmptyState
      icon={isOnline ? 'image-off-outline' : 'cloud-off-outline'}
      title={isOnline ? 'We couldn’t load the photo' : 'You’re offline'}
      message="Cropping needs the original photo, which isn’t on this phone yet."
      action={{ label: 'Retry', onPress: () => setDownload({ status: 'loading' }) }}
    />
  );
}

export function CropScreen({ navigation, route }: StackScreenProps<'Crop'>): ReactElement {
  const { itemId, isNewItem = false } = route.params;
  const item = useRecord('item', itemId);

  if (!item) return <MissingRecordScreen recordName="item" />;
  return (
    <Screen>
      <StackHeader title={isNewItem ? 'Add a missed item' : 'Crop'} backAction="close" />
      <CropContent item={item} isNewItem={isNewItem} onDone={navigation.goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: 4 * spacing.xxl,
    borderRadius: radii.card,
  },
});
