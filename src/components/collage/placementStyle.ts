import type { ViewStyle } from 'react-native';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import type { CollagePlacement } from '../../types/records';

/** Positions an item in percentages of its canvas, so that no canvas has to be measured first. */
export function getPlacementStyle(placement: CollagePlacement, aspectRatio: number): ViewStyle {
  const height = (placement.width / aspectRatio) * CANVAS_ASPECT_RATIO;
  return {
    position: 'absolute',
    left: `${(placement.x - placement.width / 2) * 100}%`,
    top: `${(placement.y - height / 2) * 100}%`,
    width: `${placement.width * 100}%`,
    height: `${height * 100}%`,
    transform: [{ rotate: `${placement.rotation}deg` }],
  };
}
