import { useState, type ReactElement } from 'react';
import type { ReviewCounts } from '../../domain/reviewCards';
import { useUserStores } from '../../stores/AppStoresContext';
import { useLastBatch } from '../../stores/reviewHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { AddPhotoSheet } from './AddPhotoSheet';

type Props = { counts: ReviewCounts; onSaveAll: () => void };

export function ReviewActionBar({ counts: { totalCount, readyCount }, onSaveAll }: Props): ReactElement {
  const lastBatch = useLastBatch();
  const { pickPhotos } = useUserStores().photoIntakeStore.actions;
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const canTakeAnother = lastBatch?.source === 'camera' && lastBatch.target.processingMode === 'single';
  const addAction = canTakeAnother
    ? { label: 'Take another', onPress: () => void pickPhotos('camera', lastBatch.target) }
    : { label: 'Add more photos', onPress: () => setIsAddSheetOpen(true) };

  return (
    <BottomBar>
      {canTakeAnother || totalCount === 0 ? (
        <Button
          {...addAction}
          icon="camera-plus-outline"
          variant="neutral"
          style={totalCount === 0 && layoutStyles.fill}
        />
      ) : (
        <IconButton {...addAction} icon="camera-plus-outline" variant="square" />
      )}
      {totalCount > 0 && (
        <Button
          label={readyCount > 1 ? `Save all ${readyCount}` : 'Save all'}
          isDisabled={readyCount === 0}
          style={layoutStyles.fill}
          onPress={onSaveAll}
        />
      )}
      <AddPhotoSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </BottomBar>
  );
}
