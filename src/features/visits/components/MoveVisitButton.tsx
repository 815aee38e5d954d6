import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { reviewHref } from '@/features/dictation/useOpenDictation';
import { FarmPicker } from '@/features/farms/components/FarmPicker';
import type { ListedFarm } from '@/features/farms/reads';
import { useGate } from '@/features/saving/useGate';
import { useWrite } from '@/features/saving/useWrite';
import { moveVisit } from '../actions';

/** For a visit that was planned or dictated at the wrong farm. */
export function MoveVisitButton({
  visit,
}: {
  visit: { id: string; farmId: string };
}): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const mayWrite = useGate();
  const [choosing, setChoosing] = useState(false);

  async function move(farm: ListedFarm): Promise<void> {
    setChoosing(false);
    if (farm.id === visit.farmId) return;
    await write(
      (action) => moveVisit(action, visit.id, farm.id),
      ({ id, structuring }) => {
        router.replace(structuring ? reviewHref(id, farm.id) : `/visit/${id}`);
        showToast({ text: t('visits.moved', { farm: farm.name }) });
      },
    );
  }

  return (
    <>
      <Button
        variant="plain"
        icon="swap-horizontal"
        label={t('visits.move')}
        onPress={() => setChoosing(mayWrite())}
      />
      {choosing && <FarmPicker onPick={move} onClose={() => setChoosing(false)} />}
    </>
  );
}
