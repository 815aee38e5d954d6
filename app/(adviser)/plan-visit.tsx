import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDay } from '@/components/FormFields';
import { goBack } from '@/components/goBack';
import { showToast } from '@/components/Toast';
import * as field from '@/core/records/fields';
import { FarmField } from '@/features/farms/components/FarmField';
import { chosenFarm } from '@/features/farms/forms';
import { FormPlace } from '@/features/places/components/PlaceField';
import { FormScreen } from '@/features/saving/components/FormScreen';
import { useRecordForm } from '@/features/saving/useRecordForm';
import { planVisit } from '@/features/visits/actions';
import { AlreadyPlanned } from '@/features/visits/components/AlreadyPlanned';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';

const schema = z.object({
  farmId: chosenFarm,
  scheduledFor: field.day,
  placeId: field.id.nullable(),
});

export default function PlanVisit(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const start = useLocalSearchParams<{ farmId?: string; day?: string }>();
  const form = useRecordForm({
    key: `visit/new/${start.farmId ?? ''}`,
    schema,
    values: {
      farmId: start.farmId ?? '',
      scheduledFor: field.day.catch(today).parse(start.day),
      placeId: null,
    },
    save: planVisit,
    onSaved({ scheduledFor }) {
      goBack();
      showToast({ text: t('route.planned', { day: format.nearDay(scheduledFor, today) }) });
    },
  });
  const { control, setValue } = form;
  const [farmId, day] = useWatch({ control, name: ['farmId', 'scheduledFor'] });
  return (
    <FormScreen form={form} title={t('route.newVisit')} help={t('route.newVisitHelp')}>
      <FarmField
        control={control}
        name="farmId"
        onSwitch={() => setValue('placeId', null, { shouldDirty: true })}
      />
      <FormDay control={control} name="scheduledFor" label={t('route.date')} />
      <AlreadyPlanned farmId={farmId} day={day} />
      <FormPlace control={control} name="placeId" farmId={farmId} />
    </FormScreen>
  );
}
