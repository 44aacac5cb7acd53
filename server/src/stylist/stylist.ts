import type { Season } from '../items/vocabulary.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';
import type { ForecastDay } from '../weather/schemas.ts';
import type { DateRange } from './calendarDates.ts';

export type StylistItem = Pick<
  EntityRecord<'item'>,
  'id' | 'name' | 'category' | 'garmentType' | 'colors' | 'seasons' | 'occasions'
> & { wearCount: number; lastWorn: string | null };

export type StylistWearLog = Pick<EntityRecord<'wearLog'>, 'date' | 'itemIds' | 'outfitName' | 'note'>;

export type StylistReply = Pick<EntityRecord<'chatMessage'>, 'text' | 'outfitSuggestion'>;

export type StylistMessage = StylistReply & {
  role: EntityRecord<'chatMessage'>['role'];
  /** The user's calendar date when the message was sent. */
  date: string;
};

export type StylistQuestion = {
  text: string;
  /** Set when the user asks from an item's own screen, because names need not be unique. */
  itemId?: string;
};

export type StylistContext = {
  /** The active items of the current closet. */
  items: StylistItem[];
  /** Today and the next two days, in °C. */
  forecast: ForecastDay[] | 'weather unknown';
  /** The last 20 messages before the question, oldest first. */
  messages: StylistMessage[];
  units: EntityRecord<'user'>['units'];
  /** The user's calendar date. */
  today: string;
  /** The calendar season in the user's hemisphere. */
  season: Season;
  /** The user's wear logs in `range`, or all of them, newest first. Few questions need them. */
  listWearLogs: (range?: DateRange) => Promise<StylistWearLog[]>;
};

export interface Stylist {
  /** The caller discards suggested ids that are not in `context.items`. */
  answerQuestion(question: StylistQuestion, context: StylistContext): Promise<StylistReply>;
}
