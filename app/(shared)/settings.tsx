import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Heading } from '@/components/Heading';
import { Menu } from '@/components/Menu';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { AccountMenu } from '@/features/account/components/AccountMenu';
import { SignOutButton } from '@/features/account/components/SignOutButton';
import { OfflineDictation } from '@/features/dictation/components/OfflineDictation';
import { PlanRow } from '@/features/plans/components/PlanRow';
import { LanguageRow } from '@/features/settings/components/LanguageRow';
import { ProfileRow } from '@/features/settings/components/ProfileRow';
import { SyncRow } from '@/features/outbox/components/SyncRow';
import { VoiceRow } from '@/features/voice/components/VoiceRow';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const { role } = useSession().account;
  return (
    <Screen title={t('settings.title')} help={t('settings.help')}>
      <Menu>
        <ProfileRow />
        <SyncRow />
        <VoiceRow />
        <LanguageRow />
        <PlanRow />
      </Menu>
      {role === 'adviser' && <OfflineDictation />}
      <Heading>{t('account.heading')}</Heading>
      <AccountMenu />
      <SignOutButton />
      <Text variant="detail" ink="quiet" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
