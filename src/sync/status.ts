import type { Instant } from '@/core/days';

export type SyncStatus = {
  syncing: boolean;
  /** How the last round ended. A server with a fault counts as offline. */
  connection: 'online' | 'offline' | 'signInNeeded';
  lastSyncedAt: Instant | null;
  /** Until it is true, an empty list may only be waiting for its records. */
  firstSyncDone: boolean;
  /** Records received so far by the first sync. */
  received: number;
};

export type StatusStore = {
  /** The same object until something changes. */
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
};

export function createStatus(
  initial: SyncStatus,
): StatusStore & { setStatus(news: Partial<SyncStatus>): void } {
  let status = initial;
  const listeners = new Set<() => void>();
  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus(news) {
      const keys = Object.keys(news) as (keyof SyncStatus)[];
      if (keys.every((key) => news[key] === status[key])) return;
      status = { ...status, ...news };
      listeners.forEach((listener) => listener());
    },
  };
}
