import type { Conversation } from '../conversation/conversation.ts';
import { planOutfit } from '../conversation/planOutfit.ts';
import { isLayer, sumWarmth } from '../engine/garment.ts';
import { getTargetWarmth } from '../engine/scoring.ts';
import type { StylistReply } from '../stylist.ts';
import { describeColors, describeDressCode, describeRotation } from '../wording/outfitPhrases.ts';
import { formatGarments, joinSentences } from '../wording/phrases.ts';
import { createTextReply } from '../wording/replies.ts';
import { formatTemperature, introduceOutlook } from '../wording/weatherPhrases.ts';
import { presentOutfit } from './outfit.ts';

/** About one layer. */
const MAX_COMFORTABLE_WARMTH_GAP = 2;

export function answerExplanation(conversation: Conversation): StylistReply {
  const outfit = conversation.getCurrentOutfit();
  const plan = planOutfit(conversation.getRequest(), conversation);
  if (outfit.length === 0) return presentOutfit(plan, conversation);

  const layers = outfit.filter(isLayer);
  const weatherReason = layers.length > 0 ? `I included ${formatGarments(layers)}` : 'I kept it to one layer';
  return createTextReply(
    joinSentences(
      `${introduceOutlook(plan.outlook, conversation.units)} ${weatherReason}.`,
      describeDressCode({ ...plan, outfit }),
      describeColors(outfit),
      describeRotation(outfit),
      'I also favor pieces that you haven’t worn in the last few days.',
    ),
  );
}

export function answerWarmthCheck(conversation: Conversation): StylistReply {
  const outfit = conversation.getCurrentOutfit();
  const plan = planOutfit(conversation.getRequest(), conversation);
  if (outfit.length === 0) return presentOutfit(plan, conversation);

  const { outlook, criteria } = plan;
  const warmthGap =
    sumWarmth(outfit) - getTargetWarmth({ ...criteria, conditions: outlook, warmthOffset: 0 });
  const setting =
    outlook.source === 'indoors' ? 'staying in' : formatTemperature(outlook.tempMax, conversation.units);
  if (Math.abs(warmthGap) <= MAX_COMFORTABLE_WARMTH_GAP) {
    return createTextReply(
      `It’s about right for ${setting}. If you run cold or hot, ask for something warmer or lighter.`,
    );
  }
  const [problem, remedy] = warmthGap < 0 ? ['light', 'warmer'] : ['warm', 'lighter'];
  return createTextReply(`It’s on the ${problem} side for ${setting}. Ask for something ${remedy}.`);
}
