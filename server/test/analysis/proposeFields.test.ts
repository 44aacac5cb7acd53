import { describe, expect, it } from 'vitest';
import { proposeFields } from '../../src/analysis/proposeFields.ts';

describe('proposeFields', () => {
  it('names an item after its color and type', () => {
    expect(proposeFields('t-shirt', ['navy']).name).toBe('Navy T-shirt');
  });

  it('puts only the two main colors in the name', () => {
    expect(proposeFields('scarf', ['red', 'white', 'black']).name).toBe('Red and white scarf');
  });

  it('derives the category from the type', () => {
    expect(proposeFields('blazer', ['gray']).category).toBe('outerwear');
  });

  it('proposes shorts for summer only', () => {
    expect(proposeFields('shorts', ['beige']).seasons).toEqual(['summer']);
  });

  it('extends a dark dress into autumn', () => {
    expect(proposeFields('dress', ['burgundy']).seasons).toEqual(['spring', 'summer', 'autumn']);
  });

  it('proposes formal for a black dress but not a yellow one', () => {
    expect(proposeFields('dress', ['black']).occasions).toContain('formal');
    expect(proposeFields('dress', ['yellow']).occasions).not.toContain('formal');
  });
});
