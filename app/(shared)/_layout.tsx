import type { ReactElement } from 'react';
import { RoleGate } from '@/features/shell/components/RoleGate';
import { Screens } from '@/features/shell/components/Screens';

export default function SharedLayout(): ReactElement {
  return (
    <RoleGate admits={['adviser', 'owner']}>
      <Screens />
    </RoleGate>
  );
}
