import type { GarmentType } from '../../items/vocabulary.ts';
import type { Conversation } from '../conversation/conversation.ts';
import { getOutlook } from '../conversation/outlook.ts';
import {
  createUnownedGarment,
  findUnownedStaples,
  isBaseGarment,
  rankPurchases,
  type ClosetGap,
} from '../engine/closetGaps.ts';
import { NEUTRAL_COLORS } from '../engine/colorHarmony.ts';
import { getGarmentType, isRightForTemperature, type Garment } from '../engine/garment.ts';
import { isAgainstDressCode } from '../engine/scoring.ts';
import { TODAY } from '../intent/circumstances.ts';
import type { IntentOf } from '../intent/intent.ts';
import type { ItemReference } from '../intent/itemReferences.ts';
import type { StylistReply } from '../stylist.ts';
import {
  formatBullets,
  formatCount,
  formatGarments,
  formatUnownedGarment,
  inflectForGarment,
  joinSentences,
} from '../wording/phrases.ts';
import { createTextReply } from '../wording/replies.ts';

const MAX_RECOMMENDATION_COUNT = 3;
const COAT_MAX_TEMPERATURE = 10;

function describeGain({ garment, outfitCount }: ClosetGap): string {
  return isBaseGarment(garment)
    ? `would make ${formatCount(outfitCount, 'new outfit')}`
    : `would go with ${formatCount(outfitCount, 'outfit')} you already have`;
}

/** Answers "Should I buy a green jacket?" and "Do I need more jeans?". */
function evaluatePurchase(
  garmentType: GarmentType,
  { colors, matches }: ItemReference,
  { garments, today }: Conversation,
): string {
  const ownedColors = matches.map((garment) => garment.colors[0]);
  const colorChoices =
    colors.length > 0
      ? [colors]
      : NEUTRAL_COLORS.filter((color) => !ownedColors.includes(color)).map((color) => [color]);
  const [gap] = rankPurchases(
    colorChoices.map((choice) => createUnownedGarment(garmentType, choice, today)),
    garments,
  );
  return joinSentences(
    matches.length > 0
      ? `You already have something like that: ${formatGarments(matches)}.`
      : 'You have nothing like that in this closet.',
    gap !== undefined && `${formatUnownedGarment(gap.garment)} ${describeGain(gap)}.`,
  );
}

/** Gaps that the coming weather exposes, which matter more than the number of outfits. */
function describeWeatherGaps({ weather = {} }: IntentOf<'shopping'>, conversation: Conversation): string[] {
  const outlooks = [0, 1, 2].map((offset) => getOutlook({ ...TODAY, offset }, weather, conversation));
  const outerwear = conversation.garments.filter(({ slot }) => slot === 'outerwear');
  const needsRaincoat =
    outlooks.some(({ precipitation }) => precipitation === 'rain') &&
    !outerwear.some(({ rainRating }) => rainRating >= 2);
  const needsCoat =
    outlooks.some(({ tempMax }) => tempMax <= COAT_MAX_TEMPERATURE) &&
    !outerwear.some(({ warmth }) => warmth >= 4);
  return [
    ...(needsRaincoat ? ['a raincoat, since nothing here keeps the rain off'] : []),
    ...(needsCoat ? ['a warm coat, since nothing here is made for the cold'] : []),
  ];
}

function findCandidates(
  { reference, event, weather }: IntentOf<'shopping'>,
  conversation: Conversation,
): Garment[] {
  const { tempMax } = getOutlook(TODAY, weather ?? {}, conversation);
  return findUnownedStaples(conversation.garments, conversation.today).filter(
    (garment) =>
      (reference?.term ? reference.term.types.includes(getGarmentType(garment)) : isBaseGarment(garment)) &&
      (event === undefined || !isAgainstDressCode(garment, event)) &&
      isRightForTemperature(garment, tempMax),
  );
}

export function answerShopping(intent: IntentOf<'shopping'>, conversation: Conversation): StylistReply {
  const { reference, event } = intent;
  const [garmentType, otherType] = reference?.term?.types ?? [];
  if (reference !== undefined && garmentType !== undefined && otherType === undefined) {
    return createTextReply(evaluatePurchase(garmentType, reference, conversation));
  }

  const garments = conversation.garments.filter(
    (garment) => event === undefined || !isAgainstDressCode(garment, event),
  );
  const ownedTypes = new Set(conversation.garments.map(getGarmentType));
  const gapLines = rankPurchases(findCandidates(intent, conversation), garments)
    .filter(({ outfitCount }) => outfitCount > 0)
    .filter(
      ({ garment }, index, gaps) =>
        gaps.findIndex((gap) => gap.garment.garmentType === garment.garmentType) === index,
    )
    .filter(
      ({ garment }, index, gaps) =>
        reference !== undefined || gaps.findIndex((gap) => gap.garment.slot === garment.slot) === index,
    )
    .map((gap) => {
      const novelty = ownedTypes.has(getGarmentType(gap.garment))
        ? ''
        : `, and you don’t have ${inflectForGarment(gap.garment, 'one', 'any')} yet`;
      return `${formatUnownedGarment(gap.garment)} ${describeGain(gap)}${novelty}`;
    });
  const weatherLines =
    reference === undefined && event === undefined ? describeWeatherGaps(intent, conversation) : [];
  const lines = [...gapLines.slice(0, MAX_RECOMMENDATION_COUNT), ...weatherLines];

  if (lines.length > 0) {
    return createTextReply(
      formatBullets(`These would add the most${event ? ` for ${event.label}` : ''}:`, lines),
    );
  }
  return createTextReply(
    garments.some(isBaseGarment)
      ? 'I don’t see a gap there: you already have the staples I’d recommend. Ask what you’re neglecting, and shop your own closet first.'
      : 'Start with a top, a bottom and a pair of shoes in neutral colors. Once they’re in your closet, I can tell you what would add the most.',
  );
}
