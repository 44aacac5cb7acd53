import type { GarmentType } from '../../items/vocabulary.ts';
import { getGarmentType, type Garment } from '../engine/garment.ts';
import { splitIntoWords } from './normalizeText.ts';

/** The closet by type and by name. Names are normalized like the words of a question. */
export type ClosetIndex = {
  garments: Garment[];
  garmentsByType: Map<GarmentType, Garment[]>;
  garmentsByName: Map<string, Garment[]>;
  nameWordsByGarment: Map<Garment, string[]>;
  nameWords: Set<string>;
};

function addToGroup<Key>(garmentsByKey: Map<Key, Garment[]>, key: Key, garment: Garment): void {
  const garments = garmentsByKey.get(key);
  if (garments === undefined) garmentsByKey.set(key, [garment]);
  else garments.push(garment);
}

export function createClosetIndex(garments: Garment[]): ClosetIndex {
  const index: ClosetIndex = {
    garments,
    garmentsByType: new Map(),
    garmentsByName: new Map(),
    nameWordsByGarment: new Map(),
    nameWords: new Set(),
  };
  for (const garment of garments) {
    const words = splitIntoWords(garment.name);
    addToGroup(index.garmentsByType, getGarmentType(garment), garment);
    addToGroup(index.garmentsByName, words.join(' '), garment);
    index.nameWordsByGarment.set(garment, words);
    for (const word of words) index.nameWords.add(word);
  }
  return index;
}

export function hasNameWord(garment: Garment, word: string, index: ClosetIndex): boolean {
  return index.nameWordsByGarment.get(garment)?.includes(word) ?? false;
}

export function listGarmentsOfTypes(types: GarmentType[], index: ClosetIndex): Garment[] {
  // `concat` copies whole arrays, while `flatMap` adds one element at a time.
  return new Array<Garment>().concat(
    ...[...new Set(types)].map((type) => index.garmentsByType.get(type) ?? []),
  );
}
