import type { GarmentType } from '../../items/vocabulary.ts';
import type { Mask } from '../pixels.ts';
import type { ProbabilityMap } from './humanParser.ts';
import type { GarmentLabel } from './labels.ts';

/** The channels of the parser's `tags` output that vote for each type. The first type is the default. */
const TAG_INDEXES_BY_TYPE: Record<GarmentLabel, [GarmentType, number[]][]> = {
  top: [
    ['top', [8, 54, 55]],
    ['blouse', [5]],
    ['cardigan', [11]],
    ['shirt', [38]],
    ['sweater', [22, 26, 48, 49]],
    ['t-shirt', [51]],
  ],
  bottom: [
    ['pants', [31]],
    ['jeans', [25]],
    ['leggings', [27]],
    ['shorts', [40]],
    ['skirt', [14, 42]],
  ],
  dress: [
    ['dress', [14]],
    ['jumpsuit', [6, 35]],
  ],
  outerwear: [
    ['jacket', [24]],
    ['blazer', [4, 46]],
    ['coat', [10, 13]],
  ],
  shoes: [
    ['shoes', [39]],
    ['boots', [7]],
    ['heels', [21, 32, 58]],
    ['sandals', [36]],
  ],
  bag: [['bag', []]],
  hat: [['hat', []]],
  belt: [['belt', []]],
  scarf: [['scarf', []]],
};

/** Returns the type of `label` whose tags are most probable inside `mask`. */
export function chooseGarmentType(label: GarmentLabel, mask: Mask, tags: ProbabilityMap): GarmentType {
  const tagSums = new Float32Array(tags.channelCount);
  for (let cell = 0; cell < tags.width * tags.height; cell++) {
    const x = Math.floor((((cell % tags.width) + 0.5) * mask.width) / tags.width);
    const y = Math.floor(((Math.floor(cell / tags.width) + 0.5) * mask.height) / tags.height);
    if (mask.data[y * mask.width + x] === 0) continue;
    for (let tag = 0; tag < tags.channelCount; tag++) {
      tagSums[tag]! += tags.data[cell * tags.channelCount + tag]!;
    }
  }
  const candidates = TAG_INDEXES_BY_TYPE[label].map(([type, tagIndexes]) => ({
    type,
    score: tagIndexes.reduce((sum, tag) => sum + tagSums[tag]!, 0),
  }));
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).type;
}
