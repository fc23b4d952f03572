import { createStore, type StoreApi } from 'zustand';
import { NO_FILTER, type RecordFilter } from '../domain/recordFilter';

export interface FilterState {
  query: string;
  filter: RecordFilter;
  setQuery(query: string): void;
  changeFilter(changes: Partial<RecordFilter>): void;
  /** Clears the query and the filter. */
  reset(): void;
}

export type FilterStore = StoreApi<FilterState>;

export function createFilterStore(): FilterStore {
  return createStore<FilterState>(set => ({
    query: '',
    filter: NO_FILTER,
    setQuery: query => set({ query }),
    changeFilter: changes =>
      set(({ filter }) => ({ filter: { ...filter, ...changes } })),
    reset: () => set({ query: '', filter: NO_FILTER }),
  }));
}
