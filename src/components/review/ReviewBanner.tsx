import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { countReviewCards, type ReviewCounts } from '../../domain/reviewCards';
import { formatCount } from '../../domain/vocabulary';
import { useReviewCards } from '../../stores/reviewHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { Banner } from '../common/Banner';

type Props = { style?: StyleProp<ViewStyle> };

function describeCards(
  { readyCount, pendingCount, failedCount }: ReviewCounts,
  isOnline: boolean,
): ComponentProps<typeof Banner> {
  if (readyCount > 0) {
    const message =
      pendingCount > 0
        ? `${readyCount} ready to review, ${pendingCount} on the way`
        : `${formatCount(readyCount, 'new item is', 'new items are')} ready to review`;
    return { icon: 'creation', message };
  }
  if (pendingCount === 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      message: `${formatCount(failedCount, 'photo needs', 'photos need')} your attention`,
    };
  }
  return isOnline
    ? { icon: 'progress-upload', message: `Working on ${formatCount(pendingCount, 'photo')}…` }
    : {
        icon: 'cloud-off-outline',
        tone: 'neutral',
        message: `${formatCount(pendingCount, 'photo is', 'photos are')} waiting for a connection`,
      };
}

/** Says what is waiting in Review, and renders nothing when it is empty. */
export function ReviewBanner({ style }: Props): ReactElement | null {
  const navigation = useNavigation();
  const counts = countReviewCards(useReviewCards());
  const isOnline = useIsOnline();

  if (counts.totalCount === 0) return null;
  return (
    <Banner
      {...describeCards(counts, isOnline)}
      style={style}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
