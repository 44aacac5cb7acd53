import type { components } from '../services/api/schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Closet = Schemas['Closet'];
export type Label = Schemas['Label'];
export type Item = Schemas['Item'];
export type Outfit = Schemas['Outfit'];
export type WearLog = Schemas['WearLog'];
export type OutfitPlan = Schemas['OutfitPlan'];
export type PersonPhoto = Schemas['PersonPhoto'];
export type NotificationPref = Schemas['NotificationPref'];
export type ShareLink = Schemas['ShareLink'];
export type ChatMessage = Schemas['ChatMessage'];
export type TryOnJob = Schemas['TryOnJob'];

export type Category = Schemas['Category'];
export type Color = Schemas['Color'];
export type GarmentType = NonNullable<Item['garmentType']>;
export type Occasion = Schemas['Occasion'];
export type Season = Schemas['Season'];
export type CollageLayout = Schemas['CollageLayout'];
export type CollagePlacement = Schemas['CollagePlacement'];
export type ErrorCode = Schemas['ErrorCode'];

export type Entity = Schemas['Entity'];
export type EntityRecord<E extends Entity> = NonNullable<Extract<Schemas['Change'], { entity: E }>['record']>;
export type WritableFields = Schemas['WritableFields'];
