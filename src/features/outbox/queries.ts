import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readOutbox, type Outbox } from './reads';

export const useOutbox = (): UseQueryResult<Outbox> =>
  useLocalQuery({ key: ['outbox'], tables: ['pendingChange', 'photoUpload'], read: readOutbox });
