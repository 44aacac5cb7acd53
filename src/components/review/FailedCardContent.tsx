import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReviewCard } from '../../domain/reviewCards';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import { useUserStores } from '../../stores/AppStoresContext';
import { useReviewActions } from '../../stores/reviewHooks';
import type { Item } from '../../types/records';
import type { Upload } from '../../types/uploads';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { cardStyles } from './cardStyles';

type Props = { card: ReviewCard };

type FailureProps = {
  title: string;
  detail: string;
  /** The first is the primary action. */
  actions: { label: string; onPress: () => void }[];
};

function Failure({ title, detail, actions }: FailureProps): ReactElement {
  return (
    <View>
      <AppText variant="bodyStrong" color="danger" style={cardStyles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
      <View style={cardStyles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} {...action} size="small" variant={index === 0 ? 'dark' : 'neutral'} />
        ))}
      </View>
    </View>
  );
}

function UploadFailure({ upload, hasItem }: { upload: Upload; hasItem: boolean }): ReactElement {
  const { uploadQueue, photoIntakeStore } = useUserStores();
  const { id, itemId, closetId, processingMode, errorCode = 'internal_error' } = upload;
  const isPhotoUnusable = ['unreadable_image', 'image_too_large', 'payload_too_large'].includes(errorCode);

  const retry = { label: 'Retry', onPress: () => uploadQueue.retryUpload(id) };
  const replace = {
    label: 'Choose another',
    onPress: () => void photoIntakeStore.actions.pickPhotos('gallery', { itemId, closetId, processingMode }),
  };
  const keepCurrent = { label: 'Keep current photo', onPress: () => uploadQueue.cancelUpload(id) };
  return (
    <Failure
      title="We couldn’t add this"
      detail={getErrorCodeMessage(errorCode)}
      actions={[isPhotoUnusable ? replace : retry, ...(hasItem ? [keepCurrent] : [])]}
    />
  );
}

function ProcessingFailure({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const { processAgain, keepOriginalPhoto } = useReviewActions();

  const retry = { label: 'Retry', onPress: () => processAgain(item) };
  const crop = { label: 'Crop manually', onPress: () => navigation.navigate('Crop', { itemId: item.id }) };
  const keepOriginal = { label: 'Keep original photo', onPress: () => keepOriginalPhoto(item) };

  if (item.failureReason === 'no_garments_detected') {
    return (
      <Failure
        title="No garments found — crop manually"
        detail="Frame one piece at a time and we’ll cut it out."
        actions={[crop, retry]}
      />
    );
  }
  if (item.processingMode === 'full_body') {
    return (
      <Failure title="We couldn’t scan this photo" detail="Your photo is safe." actions={[retry, crop]} />
    );
  }
  const detail =
    item.failureReason === 'no_garment' ? 'We didn’t find a garment in it.' : 'Your photo is safe.';
  return <Failure title="We couldn’t cut this out" detail={detail} actions={[retry, keepOriginal]} />;
}

export function FailedCardContent({ card }: Props): ReactElement {
  if (card.upload) return <UploadFailure upload={card.upload} hasItem={card.item !== undefined} />;
  return <ProcessingFailure item={card.item} />;
}
