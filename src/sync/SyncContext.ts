import {createContext} from 'react';

import type {SyncQueue} from './SyncQueue';
import {useRequiredContext} from '../utils/useRequiredContext';

export interface SyncServices {
  queue: SyncQueue;
  /** Sends the queue at once. Resolves when nothing more can be sent for now. */
  flushQueue: () => Promise<void>;
  /** Refetches what is on screen, and starts sending the queue. Resolves when the refetch ends. */
  refreshData: () => Promise<void>;
}

export const SyncContext = createContext<SyncServices | null>(null);

export function useSync(): SyncServices {
  return useRequiredContext(SyncContext, 'SyncContext');
}
