import { createItem, createOutfit } from './recordFactories';

export const shirt = createItem({ name: 'Café shirt' });
export const jeans = createItem({ name: 'Blue jeans', category: 'bottom', garmentType: 'jeans' });
export const boots = createItem({ name: 'Brown boots', category: 'shoes', garmentType: 'boots' });
export const weekendOutfit = createOutfit({ name: 'Weekend', itemIds: [shirt.id, jeans.id] });

/** Three items, and an outfit of the first two. */
export const OUTFIT_RECORDS = { item: [shirt, jeans, boots], outfit: [weekendOutfit] };
