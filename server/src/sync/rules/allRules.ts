import { roundCoordinate } from '../../weather/forecast.ts';
import { deleteRecord, updateRecord } from '../recordRepository.ts';
import type { Entity } from '../recordSchemas.ts';
import { createCalendarEntryRules } from './calendarEntryRules.ts';
import { closetRules } from './closetRules.ts';
import type { EditRules } from './editRules.ts';
import { itemRules } from './itemRules.ts';
import { labelRules } from './labelRules.ts';
import { outfitRules } from './outfitRules.ts';
import { personPhotoRules, tryOnJobRules } from './tryOnRules.ts';

const userRules: EditRules<'user'> = {
  async update(transaction, { id }, fields, updatedAt) {
    const lat = fields.lat && roundCoordinate(fields.lat);
    const lon = fields.lon && roundCoordinate(fields.lon);
    await updateRecord(transaction, 'user', id, { ...fields, lat, lon, updatedAt });
  },
};

const notificationPrefRules: EditRules<'notificationPref'> = {
  async update(transaction, { id }, fields, updatedAt) {
    await updateRecord(transaction, 'notificationPref', id, { ...fields, updatedAt });
  },
};

export const RULES_BY_ENTITY: { [E in Entity]: EditRules<E> } = {
  user: userRules,
  closet: closetRules,
  label: labelRules,
  item: itemRules,
  outfit: outfitRules,
  wearLog: createCalendarEntryRules('wearLog'),
  outfitPlan: createCalendarEntryRules('outfitPlan'),
  personPhoto: personPhotoRules,
  notificationPref: notificationPrefRules,
  shareLink: {},
  chatMessage: { delete: (transaction, { id }) => deleteRecord(transaction, 'chatMessage', id) },
  tryOnJob: tryOnJobRules,
};
