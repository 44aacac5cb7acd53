import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getWeatherLocation } from '../domain/weather';
import type { ChatMessage, Item } from '../types/records';
import { useUserStores } from './AppStoresContext';
import type { OutgoingMessage } from './chatStore';
import { useCurrentCloset, useRecordMap, useRecords, useUser } from './recordHooks';
import { createSuggestionStore, type SuggestionState } from './suggestionStore';
import { useIsOnline } from './useSyncStatus';
import { useToday } from './useToday';
import type { WeatherState } from './weatherStore';

const WEATHER_CHECK_INTERVAL_MS = 5 * 60_000;

/** Keeps the forecast current while `isActive`. */
export function useWeather(isActive: boolean): WeatherState {
  const { weatherStore, deviceStatusStore } = useUserStores();
  const isForeground = useStore(deviceStatusStore, (status) => status.isForeground);
  const isOnline = useIsOnline();
  const locationKey = JSON.stringify(getWeatherLocation(useUser()));

  useEffect(() => {
    if (!isActive || !isForeground) return undefined;
    const { refreshWeather } = weatherStore.actions;
    void refreshWeather();
    const timer = setInterval(refreshWeather, WEATHER_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [weatherStore, isActive, isForeground, isOnline, locationKey]);

  return useStore(weatherStore, (state) => state.weather);
}

/** The items that the stylist works with: the active ones of the current closet. */
export function useStylistItems(): Item[] {
  const items = useRecords('item');
  const closetId = useCurrentCloset()?.id;
  return useMemo(
    () => items.filter((item) => item.closetId === closetId && item.status === 'active'),
    [items, closetId],
  );
}

/** Loads the current closet's suggestion while `isActive`, once the weather has settled. */
export function useTodaysSuggestion(
  isActive: boolean,
  weather: WeatherState,
): SuggestionState & { reload: () => void } {
  const userStores = useUserStores();
  const [suggestionStore] = useState(() => createSuggestionStore(userStores));
  const { suggestion, errorMessage } = useStore(suggestionStore);
  const closetId = useCurrentCloset()?.id;
  const date = useToday();
  const items = useStylistItems();
  const { units } = useUser();
  const canLoad = useIsOnline() && isActive && weather.status !== 'loading';

  const lastItemUpdate = items.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    '',
  );
  const todaysForecast = weather.status === 'available' ? weather.snapshot.days[0] : null;
  const revision = JSON.stringify([items.length, lastItemUpdate, todaysForecast, units]);

  const reload = useCallback(() => {
    if (canLoad && closetId) void suggestionStore.loadSuggestion({ closetId, date, revision });
  }, [suggestionStore, canLoad, closetId, date, revision]);
  useEffect(reload, [reload]);

  const isCurrent = suggestion?.closetId === closetId && suggestion?.date === date;
  return { suggestion: isCurrent ? suggestion : null, errorMessage, reload };
}

/** The history, oldest first, and the questions that have no reply yet. */
export function useChatMessages(): { messages: ChatMessage[]; outgoingMessages: OutgoingMessage[] } {
  const { answeredMessages, outgoingMessages } = useStore(useUserStores().chatStore);
  const syncedMessages = useRecords('chatMessage');
  const syncedMessagesById = useRecordMap('chatMessage');

  return useMemo(() => {
    const isUnsynced = ({ id }: { id: string }) => !syncedMessagesById.has(id);
    return {
      messages: [...syncedMessages, ...answeredMessages.filter(isUnsynced)],
      // When only the response was lost, sync delivers the question with its reply.
      outgoingMessages: outgoingMessages.filter(isUnsynced),
    };
  }, [syncedMessages, syncedMessagesById, answeredMessages, outgoingMessages]);
}

/** When the daily limit resets, or null while the user can send. */
export function useChatLimitResetTime(): string | null {
  const { chatStore } = useUserStores();
  const resetsAt = useStore(chatStore, (state) => state.limitResetsAt);

  useEffect(() => {
    if (resetsAt === null) return undefined;
    const timer = setTimeout(chatStore.actions.clearLimit, Date.parse(resetsAt) - Date.now());
    return () => clearTimeout(timer);
  }, [chatStore, resetsAt]);

  return resetsAt;
}
