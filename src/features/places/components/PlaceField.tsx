import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import type { Binding } from '@/components/FormFields';
import { Labelled } from '@/components/Labelled';
import { usePlaces } from '../queries';

type Props = { farmId: string; value: string | null; onChange(placeId: string | null): void };

/** Names a plot or storehouse. A farm that has none is not asked. */
export function PlaceField({ farmId, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const places = usePlaces(farmId).data ?? [];
  if (places.length === 0) return null;
  const label = t('places.field');
  const choices = [
    { value: null, label: t('places.wholeFarm') },
    ...places.map(({ id, name }) => ({ value: id, label: name })),
  ];
  // A record can still name a place that was deleted.
  const chosen = places.some(({ id }) => id === value) ? value : null;
  return (
    <Labelled label={label}>
      <Chips label={label} choices={choices} chosen={chosen} onPress={onChange} />
    </Labelled>
  );
}

export function FormPlace<Values extends FieldValues, Output>({
  farmId,
  ...binding
}: Omit<Binding<Values, Output>, 'label'> & { farmId: string }): ReactElement {
  const { value, onChange } = useController(binding).field;
  return <PlaceField farmId={farmId} value={value} onChange={onChange} />;
}
