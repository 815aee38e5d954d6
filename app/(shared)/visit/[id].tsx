import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OwnerVisit } from '@/features/history/components/OwnerVisit';
import { useRole } from '@/features/shell/components/RoleGate';
import { AdviserVisit } from '@/features/visits/components/AdviserVisit';

export default function Visit(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRole() === 'adviser' ? <AdviserVisit id={id} /> : <OwnerVisit id={id} />;
}
