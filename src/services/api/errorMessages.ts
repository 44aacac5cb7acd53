import { LIMITS } from '../../domain/limits';
import { ApiError, type ApiErrorCode } from './apiError';

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  network_failure: 'Can’t reach Hemline. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  invalid_request: 'Some of those details aren’t valid. Check them and try again.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  account_deleted: 'This account has been deleted.',
  link_expired: 'Link expired, request a new one',
  not_found: 'That’s no longer available. It may have been deleted on another device.',
  payload_too_large: 'That’s too large to send.',
  unreadable_image: 'This file isn’t a photo we can read.',
  image_too_large: 'This photo is too large.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  upload_limit_reached: 'You’ve reached today’s upload limit. Try again tomorrow.',
  item_limit_reached: 'Your wardrobe is full. Delete some items to add more.',
  chat_limit_reached: `You’ve used today’s ${LIMITS.chatMessagesPerDay} stylist messages.`,
  try_on_limit_reached: `You’ve used today’s ${LIMITS.tryOnsPerDay} try-ons.`,
  item_processing: 'This photo is still being processed. Try again in a moment.',
  last_closet: 'You can’t delete your last closet.',
  label_name_taken: 'You already have a label with that name.',
  unknown_city: 'We couldn’t find that city. Check the spelling.',
  weather_unavailable: 'The forecast isn’t available right now.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  service_unavailable: 'Hemline is unavailable right now. Try again in a moment.',
  internal_error: 'Something went wrong. Try again in a moment.',
};

/** A newer server can send a code that this build does not know. */
export function getErrorCodeMessage(code: ApiErrorCode): string {
  return ERROR_MESSAGES[code] ?? ERROR_MESSAGES.internal_error;
}

/** The text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'internal_error');
}
