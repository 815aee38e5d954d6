import type { ReactElement } from 'react';
import { RoleGate } from '@/features/shell/components/RoleGate';
import { Screens } from '@/features/shell/components/Screens';

export default function AdviserLayout(): ReactElement {
  return (
    <RoleGate admits={['adviser']}>
      <Screens />
    </RoleGate>
  );
}
