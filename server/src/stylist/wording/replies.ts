import { LIMITS } from '../../limits.ts';
import type { Garment } from '../engine/garment.ts';
import type { StylistReply } from '../stylist.ts';

export function createOutfitReply(text: string, outfit: Garment[]): StylistReply {
  return {
    text,
    outfitSuggestion: outfit.length >= LIMITS.minOutfitItemCount ? outfit.map(({ id }) => id) : null,
  };
}

export function createTextReply(text: string): StylistReply {
  return { text, outfitSuggestion: null };
}
