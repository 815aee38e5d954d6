import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '@/components/FormFields';
import { LIMITS } from '@/core/limits';
import * as field from '@/core/records/fields';
import { typedHectares } from '@/features/farms/forms';
import { FormScreen } from '@/features/saving/components/FormScreen';
import { useRecordForm } from '@/features/saving/useRecordForm';
import { useFormat } from '@/locales/format';
import type { Place } from '../reads';

const optionalText = (limit: number): z.ZodType<string | null, string> =>
  field.trimmedText(limit).transform((text) => text || null);

// A record takes only the fields of its own kind.
const schema = z.object({
  name: field.name,
  crop: optionalText(LIMITS.name),
  hectares: typedHectares,
  notes: optionalText(LIMITS.note),
});

/** Edits a plot or storehouse. One with no id is added. */
export function PlaceForm({
  place,
}: {
  place: Pick<Place, 'kind' | 'farmId'> & Partial<Place>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, farmId, id } = place;
  const form = useRecordForm({
    key: `${kind}/${id ?? `new/${farmId}`}`,
    schema,
    values: {
      name: place.name ?? '',
      crop: place.crop ?? '',
      hectares: format.typed(place.hectares ?? null),
      notes: place.notes ?? '',
    },
    save: async (action, all, changed) =>
      id ? action.update(kind, id, changed) : action.create(kind, { ...all, farmId }),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t(`places.${kind}.${id ? 'edit' : 'add'}`)}
      help={t('places.formHelp')}
    >
      <FormText control={control} name="name" label={t('places.name')} />
      {kind === 'plot' ? (
        <>
          <FormText control={control} name="crop" label={t('farm.crop')} />
          <FormText
            control={control}
            name="hectares"
            label={t('farm.hectares')}
            inputMode="decimal"
          />
        </>
      ) : (
        <FormText multiline control={control} name="notes" label={t('places.notes')} />
      )}
    </FormScreen>
  );
}
