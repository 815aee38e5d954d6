import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { NameField, PhoneField } from '@/features/auth/components/AuthFields';
import { FormScreen } from '@/features/saving/components/FormScreen';
import { useRecordForm } from '@/features/saving/useRecordForm';
import { profileForm } from '@/features/settings/profileForm';
import { useProfile } from '@/features/settings/queries';

export default function Profile(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const { name, phone } = useProfile();
  const form = useRecordForm({
    key: 'profile',
    schema: profileForm,
    values: { name, phone },
    save: (action, _, changed) => action.update('user', account.id, changed),
    outlivesTrial: true,
  });
  return (
    <FormScreen form={form} title={t('settings.profile')} help={t('settings.profileHelp')}>
      <NameField control={form.control} name="name" />
      <PhoneField control={form.control} name="phone" />
    </FormScreen>
  );
}
