import { randomUUID } from 'node:crypto';
import type {
  ChatMessage,
  Closet,
  Entity,
  EntityRecord,
  Item,
  Label,
  NotificationPref,
  Outfit,
  PersonPhoto,
  ShareLink,
  TryOnJob,
  User,
  WearLog,
} from '../src/types/records';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
/** The id of "My Closet", which items belong to by default. */
export const CLOSET_ID = '00000000-0000-4000-8000-000000000002';

export type RecordLists = { [E in Entity]?: EntityRecord<E>[] };

let lastCreationTimeMs = Date.parse('2025-01-01T00:00:00Z');

/** Each record is newer than the previous one, so that creation order is deterministic. */
function createBaseRecord(): { id: string; createdAt: string; updatedAt: string } {
  const createdAt = new Date(++lastCreationTimeMs).toISOString();
  return { id: randomUUID(), createdAt, updatedAt: createdAt };
}

export function createUser(fields: Partial<User> = {}): User {
  return {
    ...createBaseRecord(),
    id: USER_ID,
    email: 'ada@example.com',
    units: 'C',
    locationMode: 'device',
    city: null,
    lat: null,
    lon: null,
    timeZone: 'UTC',
    currency: 'USD',
    ...fields,
  };
}

export function createCloset(fields: Partial<Closet> = {}): Closet {
  return { ...createBaseRecord(), name: 'My Closet', sortOrder: 0, ...fields };
}

export function createLabel(fields: Partial<Label> = {}): Label {
  return { ...createBaseRecord(), name: 'Favorites', ...fields };
}

export function createItem(fields: Partial<Item> = {}): Item {
  const baseRecord = createBaseRecord();
  return {
    ...baseRecord,
    closetId: CLOSET_ID,
    status: 'active',
    name: 'Navy T-shirt',
    category: 'top',
    garmentType: 't-shirt',
    colors: ['navy'],
    seasons: [],
    occasions: [],
    labelIds: [],
    brand: null,
    price: null,
    currency: 'USD',
    purchasedOn: null,
    notes: '',
    originalImageKey: `original-${baseRecord.id}`,
    originalAspectRatio: 0.75,
    cutoutImageKey: `cutout-${baseRecord.id}`,
    cutoutAspectRatio: 1,
    processingMode: 'single',
    processingRequestId: null,
    isProcessing: false,
    failureReason: null,
    duplicateOfItemId: null,
    fullBodyImageKey: null,
    boundingBox: null,
    confidence: null,
    ...fields,
  };
}

export function createOutfit(fields: Partial<Outfit> & Pick<Outfit, 'itemIds'>): Outfit {
  return {
    ...createBaseRecord(),
    name: 'Weekend',
    seasons: [],
    occasions: [],
    collageImageKey: null,
    collageLayout: null,
    ...fields,
  };
}

/** Also builds an OutfitPlan, which has the same fields. */
export function createWearLog(fields: Partial<WearLog> & Pick<WearLog, 'date' | 'itemIds'>): WearLog {
  return { ...createBaseRecord(), outfitId: null, outfitName: null, note: '', ...fields };
}

export function createPersonPhoto(fields: Partial<PersonPhoto> = {}): PersonPhoto {
  return { ...createBaseRecord(), imageKey: `person-${randomUUID()}`, ...fields };
}

export function createNotificationPref(fields: Partial<NotificationPref> = {}): NotificationPref {
  return { ...createBaseRecord(), type: 'weekly_outfit', push: true, email: true, ...fields };
}

export function createShareLink(fields: Partial<ShareLink> & Pick<ShareLink, 'outfitId'>): ShareLink {
  const token = randomUUID().replaceAll('-', '').slice(0, 22);
  return { ...createBaseRecord(), token, url: `https://hemline.test/s/${token}`, revokedAt: null, ...fields };
}

export function createChatMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    ...createBaseRecord(),
    role: 'user',
    text: 'What should I wear?',
    outfitSuggestion: null,
    ...fields,
  };
}

export function createTryOnJob(fields: Partial<TryOnJob> & Pick<TryOnJob, 'itemIds'>): TryOnJob {
  return {
    ...createBaseRecord(),
    personImageKey: 'person',
    status: 'done',
    resultImageKey: `result-${randomUUID()}`,
    error: null,
    ...fields,
  };
}
