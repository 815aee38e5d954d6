import { useSession } from '@/auth/store';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readProfile, type Profile } from './reads';

/** The server's last word stands in while the record loads. */
export function useProfile(): Profile {
  const { account } = useSession();
  const { data } = useLocalQuery({
    key: ['profile', account.id],
    tables: ['user'],
    read: (db) => readProfile(db, account),
  });
  return data ?? account;
}
