import { createContext } from 'react';
import type { QueryState } from '../../hooks/api/queryState';

export interface CacheStatus {
  /** When the data on screen was fetched, in epoch milliseconds; 0 without data. */
  updatedAt: number;
  hasRefreshFailed: boolean;
}

/** Lets `QueryView` tell its `Screen` how old the shown data is. */
export const CacheStatusContext = createContext<((status: CacheStatus) => void) | null>(null);

/** The query that pull-to-refresh and paging act on. */
export const ScreenQueryContext = createContext<QueryState<unknown> | null>(null);
