import type { UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/auth/store';
import type { Person } from '@/core/records/entities';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export type Profile = Pick<Person, 'name' | 'phone'>;

/** The account's own record, which shows an edit before the server has heard of it. */
export function useProfile(): UseQueryResult<Profile | null> {
  const { id } = useSession().account;
  return useLocalQuery({
    key: ['profile', id],
    tables: ['user'],
    read: async (db) =>
      (await db
        .selectFrom('user')
        .select(['name', 'phone'])
        .where('id', '=', id)
        .executeTakeFirst()) ?? null,
  });
}
