import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitAspectRatio, rotateCrop } from '../../domain/cropGeometry';
import type { PhotoEdit } from '../../services/device/deviceServices';
import { playSelectionHaptic } from '../../services/haptics';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import type { BoundingBox } from '../../types/uploads';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { CropFrame, HANDLE_OVERHANG } from './CropFrame';

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;
/** A smaller difference is a rounding error or the jitter of a tap. */
const CROP_TOLERANCE_FRACTION = 0.005;

type Props = {
  photoUri: string;
  initialCrop: BoundingBox;
  canRotate: boolean;
  submitLabel: string;
  onSubmit: (edit: Required<PhotoEdit>) => void;
};

function areCropsEqual(first: BoundingBox, second: BoundingBox): boolean {
  'worklet';
  const differences = [
    first.x - second.x,
    first.y - second.y,
    first.width - second.width,
    first.height - second.height,
  ];
  return differences.every((difference) => Math.abs(difference) < CROP_TOLERANCE_FRACTION);
}

export function CropEditor({ photoUri, initialCrop, canRotate, submitLabel, onSubmit }: Props): ReactElement {
  const crop = useSharedValue(initialCrop);
  const [source] = useState({ uri: photoUri });
  const [rotationDegrees, setRotationDegrees] = useState<PhotoEdit['rotationDegrees']>(0);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const [isCropChanged, setIsCropChanged] = useState(false);
  const { discardSheet, allowLeaving } = useDiscardGuard(isCropChanged || rotationDegrees !== 0);

  useAnimatedReaction(
    () => !areCropsEqual(crop.get(), initialCrop),
    (isChanged, wasChanged) => {
      if (isChanged !== wasChanged) scheduleOnRN(setIsCropChanged, isChanged);
    },
  );

  const isSideways = rotationDegrees % 180 !== 0;
  const { width, height } = fitAspectRatio(isSideways ? 1 / (aspectRatio ?? 1) : (aspectRatio ?? 1), {
    width: Math.max(1, canvasSize.width - 2 * HANDLE_OVERHANG),
    height: Math.max(1, canvasSize.height - 2 * HANDLE_OVERHANG),
  });
  const unrotatedSize = isSideways ? { width: height, height: width } : { width, height };

  function rotatePhoto(): void {
    playSelectionHaptic();
    crop.set(rotateCrop(crop.get()));
    setRotationDegrees(NEXT_ROTATION[rotationDegrees]);
  }

  function resetEdit(): void {
    crop.set(initialCrop);
    setRotationDegrees(0);
  }

  function submitEdit(): void {
    allowLeaving();
    onSubmit({ rotationDegrees, crop: crop.get() });
  }

  return (
    <>
      <View style={styles.canvas} onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}>
        <View style={[styles.photo, unrotatedSize, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
          <Image
            source={source}
            contentFit="contain"
            // A decode for the size of the first layout would stay blurred at the final size.
            allowDownscaling={false}
            accessibilityLabel="Photo to crop"
            style={layoutStyles.fill}
            onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
          />
        </View>
        {aspectRatio !== null && <CropFrame crop={crop} width={width} height={height} />}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
        Drag the corners so that just one piece fills the frame.
      </AppText>
      <BottomBar>
        {canRotate && (
          <IconButton icon="rotate-right" label="Rotate" variant="square" onPress={rotatePhoto} />
        )}
        <Button label="Reset" variant="neutral" onPress={resetEdit} />
        <Button label={submitLabel} style={layoutStyles.fill} onPress={submitEdit} />
      </BottomBar>
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
  },
  photo: { position: 'absolute', backgroundColor: colors.tile },
  hint: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
