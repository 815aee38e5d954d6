import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormFields';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { joinFarmInput } from '@/core/accounts';
import { CodeField } from '@/features/auth/components/AuthFields';
import { useOwnFarms } from '@/features/contact/queries';
import { chooseFarm } from '@/features/myFarm/chosenFarm';
import { joinFarm } from '@/features/myFarm/joinFarm';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useGate } from '@/features/saving/useGate';
import { useServerForm } from '@/features/saving/useServerForm';
import { useIfStillHere } from '@/hooks/useIfStillHere';

export default function JoinFarm(): ReactElement {
  const { t } = useTranslation();
  const { logbook } = useSession();
  const mayWrite = useGate();
  const farms = useOwnFarms();
  const isFirst = !farms.data?.length;
  const ifStillHere = useIfStillHere();
  const form = useServerForm(joinFarmInput, { code: '', farmName: '' }, async (input) => {
    if (!mayWrite()) return;
    const farm = await joinFarm(logbook, input);
    chooseFarm(farm.id);
    // The tabs send anyone back here until they know of a farm.
    await farms.refetch();
    showToast({ text: t('myFarm.joined', { farm: farm.name }) });
    ifStillHere(() => router.dismissTo('/my-farm'));
  });
  return (
    <Screen root={isFirst} title={t('myFarm.join')} help={t('myFarm.joinHelp')}>
      <Text ink="quiet">{t('myFarm.joinText')}</Text>
      <CodeField control={form.control} name="code" label={t('myFarm.code')} />
      <FormText
        control={form.control}
        name="farmName"
        label={t('farm.name')}
        missing={t('myFarm.nameMissing')}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <ServerFormButton form={form} label={t('myFarm.joinVerb')} />
      {isFirst && (
        <Button
          variant="plain"
          icon="settings-outline"
          label={t('myFarm.settings')}
          onPress={() => router.navigate('/settings')}
        />
      )}
    </Screen>
  );
}
