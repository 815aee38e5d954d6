import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { FormText } from '@/components/FormFields';
import { goBack } from '@/components/goBack';
import { Text } from '@/components/Text';
import type { Farm } from '@/core/records/entities';
import { FormPhone } from '@/features/contact/components/FormPhone';
import { useLacksAccount } from '@/features/contact/queries';
import { FormScreen } from '@/features/saving/components/FormScreen';
import { useRecordForm } from '@/features/saving/useRecordForm';
import { useFormat } from '@/locales/format';
import { farmForm } from '../forms';
import { LocationField } from './LocationField';
import { Namesake } from './Namesake';

/** Edits a farm, for either role. Given none, it adds one for a client with no account. */
export function FarmForm({ farm }: { farm?: Farm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { account } = useSession();
  const lacksAccount = useLacksAccount(farm?.id ?? 'new');
  const form = useRecordForm({
    key: `farm/${farm?.id ?? 'new'}`,
    schema: farmForm,
    values: {
      name: farm?.name ?? '',
      crop: farm?.crop ?? '',
      hectares: format.typed(farm?.hectares ?? null),
      lat: farm?.lat ?? null,
      lng: farm?.lng ?? null,
      contactName: farm?.contactName ?? '',
      contactPhone: farm?.contactPhone ?? '',
    },
    save: async (action, all, changed) =>
      farm
        ? action.update('farm', farm.id, changed)
        : action.create('farm', { ...all, adviserId: account.id, createdAt: action.now }),
    onSaved: (added) => (added ? router.replace(`/farm/${added.id}`) : goBack()),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t(farm ? 'farm.edit' : 'clients.addFarm')}
      help={t(farm ? 'farm.editHelp' : 'clients.addFarmHelp')}
    >
      {!farm && (
        <Text variant="detail" ink="quiet">
          {t('clients.addFarmHint')}
        </Text>
      )}
      <FormText control={control} name="name" label={t('farm.name')} autoCapitalize="words" />
      {!farm && <Namesake control={control} />}
      {(!farm?.ownerId || lacksAccount) && (
        <>
          <FormText
            control={control}
            name="contactName"
            label={t('farm.contactName')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormPhone
            control={control}
            name="contactPhone"
            label={t('farm.contactPhone')}
            autoComplete="off"
          />
        </>
      )}
      <FormText control={control} name="crop" label={t('farm.crop')} />
      <FormText control={control} name="hectares" label={t('farm.hectares')} inputMode="decimal" />
      <LocationField control={control} />
    </FormScreen>
  );
}
