import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBinding, type Binding } from '@/components/FormFields';
import { PickerField } from '@/components/PickerField';
import { useFarm } from '../queries';
import { FarmPicker } from './FarmPicker';

/** Holds a farm's id, or empty text for none. `onSwitch` is told when it becomes another farm. */
export function FarmField<Values extends FieldValues, Output>({
  onSwitch,
  ...binding
}: Omit<Binding<Values, Output>, 'label'> & { onSwitch(): void }): ReactElement {
  const { t } = useTranslation();
  const label = t('farm.farm');
  const { value, onChange, error } = useBinding({ ...binding, label });
  const name = useFarm(value).data?.name ?? t('clients.choose');
  const [picking, setPicking] = useState(false);

  function pick({ id }: { id: string }): void {
    setPicking(false);
    onChange(id);
    if (id !== value) onSwitch();
  }

  return (
    <>
      <PickerField label={label} value={name} error={error} onPress={() => setPicking(true)} />
      {picking && <FarmPicker onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}
