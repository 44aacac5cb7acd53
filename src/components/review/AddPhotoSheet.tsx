import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useUserStores } from '../../stores/AppStoresContext';
import { MAX_BATCH_PHOTO_COUNT, type PhotoSource } from '../../stores/photoIntakeStore';
import { useCurrentCloset } from '../../stores/recordHooks';
import type { Item } from '../../types/records';
import { Button } from '../common/Button';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { FullBodyTips } from './FullBodyTips';

type Props = { isOpen: boolean; onClose: () => void };

export function AddPhotoSheet({ isOpen, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const closet = useCurrentCloset();
  const { pickPhotos } = useUserStores().photoIntakeStore.actions;
  const [areTipsOpen, setAreTipsOpen] = useState(false);

  async function addPhotos(source: PhotoSource, processingMode: Item['processingMode']): Promise<void> {
    onClose();
    setAreTipsOpen(false);
    if (closet && (await pickPhotos(source, { closetId: closet.id, processingMode })))
      navigation.navigate('Review');
  }

  function openTips(): void {
    onClose();
    setAreTipsOpen(true);
  }

  return (
    <>
      <Sheet title="Add to your closet" isOpen={isOpen} onClose={onClose}>
        <OptionRow
          icon="camera-outline"
          title="Camera"
          description="Shoot one piece after another"
          onPress={() => void addPhotos('camera', 'single')}
        />
        <OptionRow
          icon="image-multiple-outline"
          title="Gallery"
          description={`Pick up to ${MAX_BATCH_PHOTO_COUNT} photos at once`}
          onPress={() => void addPhotos('gallery', 'single')}
        />
        <OptionRow
          icon="human"
          title="Full-body photo"
          description="We’ll find each piece you’re wearing"
          onPress={openTips}
        />
      </Sheet>
      <Sheet title="One photo, the whole outfit" isOpen={areTipsOpen} onClose={() => setAreTipsOpen(false)}>
        <FullBodyTips />
        <Button
          label="Take a photo"
          icon="camera-outline"
          onPress={() => void addPhotos('camera', 'full_body')}
        />
        <Button
          label="Choose from gallery"
          variant="neutral"
          icon="image-outline"
          onPress={() => void addPhotos('gallery', 'full_body')}
        />
      </Sheet>
    </>
  );
}
