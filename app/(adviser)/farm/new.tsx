import type { ReactElement } from 'react';
import { FarmForm } from '@/features/farms/components/FarmForm';

export default function NewFarm(): ReactElement {
  return <FarmForm />;
}
