import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useRole } from '@/auth/store';
import type { Role } from '@/core/accounts';

export function GoHome(): ReactElement {
  const role = useRole();
  return <Redirect href={role ? HOMES[role] : '/sign-in'} />;
}

const HOMES = { adviser: '/route', owner: '/month' } as const;

type Props = {
  /** Null stands for someone who is signed out. */
  admits: readonly (Role | null)[];
  children: ReactNode;
};

/** Sends anyone whom a group of screens is not for to their own first screen. */
export function RoleGate({ admits, children }: Props): ReactNode {
  return admits.includes(useRole()) ? children : <GoHome />;
}
