import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/Loaded';
import { useOwnFarms } from '@/features/contact/queries';

/** Sends an owner with no farm to Join Farm. */
export function NeedsFarm({ children }: { children: ReactNode }): ReactNode {
  return (
    <Loaded query={useOwnFarms()}>
      {(farms) => (farms.length ? children : <Redirect href="/join-farm" />)}
    </Loaded>
  );
}
