import type { ReactElement } from 'react';
import { NoticeTaps } from '@/features/notices/components/NoticeTaps';
import { RoleGate } from '@/features/shell/components/RoleGate';
import { Screens } from '@/features/shell/components/Screens';

export default function OwnerLayout(): ReactElement {
  return (
    <RoleGate admits={['owner']}>
      <Screens />
      <NoticeTaps />
    </RoleGate>
  );
}
