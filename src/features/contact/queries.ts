import type { UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/auth/store';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readContacts, type Contact } from './reads';

export function useContact(farmId: string): UseQueryResult<Contact | null> {
  const { role } = useSession().account;
  return useLocalQuery({
    key: ['contact', farmId],
    tables: ['farm', 'user'],
    read: async (db) => (await readContacts(db, role, farmId))[0] ?? null,
  });
}

/** Whether the farm's client has no app in which to answer tasks or tick purchases. */
export const useLacksAccount = (farmId: string): boolean =>
  useContact(farmId).data?.personId === null;

/** An owner's farms, each with its adviser. */
export const useOwnFarms = (): UseQueryResult<Contact[]> =>
  useLocalQuery({
    key: ['ownFarms'],
    tables: ['farm', 'user'],
    read: (db) => readContacts(db, 'owner'),
  });
