import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRole } from '@/auth/store';
import { OwnerVisit } from '@/features/history/components/OwnerVisit';
import { AdviserVisit } from '@/features/visits/components/AdviserVisit';

export default function Visit(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRole() === 'adviser' ? <AdviserVisit id={id} /> : <OwnerVisit id={id} />;
}
