import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/vocabulary';
import { playSelectionHaptic } from '../../services/haptics';
import { useRecordActions, useRecords } from '../../stores/recordHooks';
import { useSelectedPersonPhoto, useTryOn, useTryOnJobs } from '../../stores/tryOnHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { PersonPhoto } from '../../types/records';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { OptionRow } from '../common/OptionRow';
import { SelectionMark } from '../common/SelectionMark';
import { Sheet } from '../common/Sheet';
import { StoredImage } from '../common/StoredImage';
import { Touchable } from '../common/Touchable';

type Props = { isOpen: boolean; onAddPhoto: (source: 'camera' | 'gallery') => void; onClose: () => void };

export function PersonPhotoSheet({ isOpen, onAddPhoto, onClose }: Props): ReactElement {
  const photos = useRecords('personPhoto');
  const selectedPhoto = useSelectedPersonPhoto();
  const { selectPhoto } = useTryOn();
  const { deleteRecords } = useRecordActions();
  const isOnline = useIsOnline();
  const [photoToDelete, setPhotoToDelete] = useState<PersonPhoto | null>(null);
  const jobIdsToDelete = useTryOnJobs()
    .filter((job) => job.personImageKey === photoToDelete?.imageKey)
    .map((job) => job.id);

  function choosePhoto(photo: PersonPhoto): void {
    playSelectionHaptic();
    selectPhoto(photo.id);
    onClose();
  }

  function deletePhoto(): void {
    if (!photoToDelete) return;
    deleteRecords('tryOnJob', jobIdsToDelete);
    deleteRecords('personPhoto', [photoToDelete.id]);
    // The photo would otherwise stay in the image cache until sign-out.
    void Image.clearDiskCache();
    setPhotoToDelete(null);
  }

  return (
    <>
      <Sheet
        title="Your photo"
        description={isOnline ? 'Only you can see these photos.' : 'Adding a photo needs a connection.'}
        isOpen={isOpen && !photoToDelete}
        onClose={onClose}
      >
        {photos.length > 0 && (
          <View style={styles.grid}>
            {photos.map((photo, index) => (
              <View key={photo.id} style={styles.cell}>
                <Touchable
                  role="radio"
                  aria-label={`Photo ${index + 1}`}
                  aria-checked={photo.id === selectedPhoto?.id}
                  onPress={() => choosePhoto(photo)}
                >
                  <StoredImage
                    imageKey={photo.imageKey}
                    contentFit="cover"
                    contentPosition="top"
                    style={styles.photo}
                  />
                  <SelectionMark isSelected={photo.id === selectedPhoto?.id} style={styles.mark} />
                </Touchable>
                <IconButton
                  variant="round"
                  icon="trash-can-outline"
                  label={`Delete photo ${index + 1}`}
                  onPress={() => setPhotoToDelete(photo)}
                  style={styles.deleteButton}
                />
              </View>
            ))}
          </View>
        )}
        <OptionRow
          icon="camera-outline"
          title="Take a photo"
          description="Use a mirror, or ask a friend"
          isDisabled={!isOnline}
          onPress={() => onAddPhoto('camera')}
        />
        <OptionRow
          icon="image-outline"
          title="Choose from gallery"
          description="One that shows you head to toe"
          isDisabled={!isOnline}
          onPress={() => onAddPhoto('gallery')}
        />
      </Sheet>
      <ConfirmSheet
        title="Delete this photo?"
        description={
          jobIdsToDelete.length > 0
            ? `The photo and ${formatCount(jobIdsToDelete.length, 'preview')} made from it will be deleted.`
            : 'It will be removed from Hemline on all your devices.'
        }
        confirmLabel="Delete photo"
        isOpen={photoToDelete !== null}
        onConfirm={deletePhoto}
        onClose={() => setPhotoToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gridGap / 2 },
  cell: { width: '33.33%', padding: spacing.gridGap / 2 },
  photo: { aspectRatio: 3 / 4, borderRadius: radii.tile, backgroundColor: colors.tile },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  deleteButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.surface,
  },
});
