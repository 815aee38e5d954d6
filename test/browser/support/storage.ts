import type { SignedIn } from '@/core/accounts';

/** What a browser holds once someone has signed in. */
export function signedInStorage(origin: string, { token, user }: SignedIn) {
  const localStorage = [
    { name: 'sessionToken', value: token },
    { name: 'account', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
