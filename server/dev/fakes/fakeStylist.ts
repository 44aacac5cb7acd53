import type { Stylist, StylistReply } from '../../src/stylist/stylist.ts';

const CANNED_TEXT = 'Here is a look from your closet.';
const CANNED_CATEGORIES = ['top', 'bottom', 'shoes'];

/** Answers every question with `reply`, or by default with the closet's first top, bottom and shoes. */
export function createFakeStylist(reply?: StylistReply): Stylist {
  return {
    async answerQuestion(_question, { items }) {
      const outfitSuggestion = CANNED_CATEGORIES.flatMap(
        (category) => items.find((item) => item.category === category)?.id ?? [],
      );
      return reply ?? { text: CANNED_TEXT, outfitSuggestion };
    },
  };
}
