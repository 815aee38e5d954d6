import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { showToast } from '@/components/Toast';
import type { Visit } from '@/core/records/entities';
import { reviewHref } from '@/features/dictation/useOpenDictation';
import { FarmPicker } from '@/features/farms/components/FarmPicker';
import type { ListedFarm } from '@/features/farms/reads';
import { useGate } from '@/features/saving/useGate';
import { useWrite } from '@/features/saving/useWrite';
import { moveVisit } from '../actions';

type Props = { visit: Pick<Visit, 'id' | 'farmId' | 'status'> };

/** For a visit that was planned or dictated at the wrong farm. */
export function MoveVisitButton({ visit }: Props): ReactElement {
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
        // The screens beneath are about the visit that is gone.
        router.dismissTo('/route');
        router.push(structuring ? reviewHref({ id, farmId: farm.id }) : `/visit/${id}`);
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
      {choosing && (
        <FarmPicker onPick={move} onClose={() => setChoosing(false)}>
          {visit.status === 'done' && <Callout tone="warn" text={t('visits.moveWarning')} />}
        </FarmPicker>
      )}
    </>
  );
}
