import { createStore, type StoreApi } from 'zustand';
import { getResponseData } from '../services/api/apiClient';
import { getErrorMessage } from '../services/api/errorMessages';
import type { Schemas } from '../types/records';
import type { UserDependencies } from './storeDependencies';

const SUGGESTION_KEY = 'todaysSuggestion';

export type SuggestionRequest = {
  closetId: string;
  date: string;
  /** Changes with the closet's items, the forecast and the units, but not with wear logs. */
  revision: string;
};

export type TodaysSuggestion = SuggestionRequest & Schemas['Suggestion'];

export type SuggestionState = { suggestion: TodaysSuggestion | null; errorMessage: string | null };

export type SuggestionStore = StoreApi<SuggestionState> & {
  /** Fetches the suggestion unless the stored one is for the same `request`. Never rejects. */
  loadSuggestion: (request: SuggestionRequest) => Promise<void>;
};

/** The suggestion is stored, so that it stays the same after Wear today and after a restart. */
export function createSuggestionStore({ apiClient, storage, syncNow }: UserDependencies): SuggestionStore {
  const store = createStore<SuggestionState>(() => ({
    suggestion: storage.read<TodaysSuggestion>(SUGGESTION_KEY) ?? null,
    errorMessage: null,
  }));
  let lastLoad = Promise.resolve();

  async function fetchSuggestion(request: SuggestionRequest): Promise<void> {
    const { closetId, date, revision } = request;
    const stored = store.getState().suggestion;
    store.setState({ errorMessage: null });
    if (stored?.closetId === closetId && stored.date === date && stored.revision === revision) return;

    try {
      await syncNow();
      const response = await getResponseData(
        apiClient.GET('/stylist/suggestion', { params: { query: { closetId } } }),
      );
      const suggestion = { ...request, ...response };
      store.setState({ suggestion });
      void storage.write(SUGGESTION_KEY, suggestion);
    } catch (error) {
      store.setState({ errorMessage: getErrorMessage(error) });
    }
  }

  return {
    ...store,
    loadSuggestion: (request) => (lastLoad = lastLoad.then(() => fetchSuggestion(request))),
  };
}
