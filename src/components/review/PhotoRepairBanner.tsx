import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import { useUserStores } from '../../stores/AppStoresContext';
import { useItemUpload } from '../../stores/reviewHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import type { Item } from '../../types/records';
import { Banner } from '../common/Banner';

type Props = { item: Item; style?: StyleProp<ViewStyle> };

/** The progress or failure of an item's new photo. Renders nothing when there is none. */
export function PhotoRepairBanner({ item, style }: Props): ReactElement | null {
  const { uploadQueue, recordActions } = useUserStores();
  const upload = useItemUpload(item.id);
  const isOnline = useIsOnline();
  const failureProps = {
    icon: 'alert-circle-outline',
    tone: 'danger',
    actionLabel: 'Dismiss',
    style,
  } as const;

  if (upload?.errorCode) {
    return (
      <Banner
        {...failureProps}
        message={getErrorCodeMessage(upload.errorCode)}
        onPress={() => uploadQueue.cancelUpload(upload.id)}
      />
    );
  }
  if (upload && !isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        tone="neutral"
        message="The photo will update when you’re back online"
        style={style}
      />
    );
  }
  if (upload || item.isProcessing)
    return <Banner icon="creation" message="Updating the photo…" style={style} />;
  if (!item.failureReason) return null;
  return (
    <Banner
      {...failureProps}
      message="We couldn’t cut out that photo, so we kept this one."
      onPress={() => recordActions.updateRecord('item', item.id, { failureReason: null })}
    />
  );
}
