import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/Heading';
import { Menu, MenuItem } from '@/components/Menu';
import { Screen } from '@/components/Screen';
import { PlanRow } from '@/features/plans/components/PlanRow';

export default function More(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen root title={t('tabs.more')} help={t('clients.moreHelp')}>
      <Heading>{t('clients.work')}</Heading>
      <Menu>
        <MenuItem
          icon="key"
          tone="brand"
          title={t('clients.myCode')}
          detail={t('clients.myCodeDetail')}
          onPress={() => router.push('/my-code')}
        />
        <MenuItem
          icon="document-text"
          tone="info"
          title={t('report.title')}
          detail={t('clients.reportDetail')}
          onPress={() => router.push('/report')}
        />
      </Menu>
      <Heading>{t('clients.account')}</Heading>
      <Menu>
        <PlanRow />
        <MenuItem
          icon="settings"
          title={t('settings.title')}
          detail={t('clients.settingsDetail')}
          onPress={() => router.push('/settings')}
        />
      </Menu>
    </Screen>
  );
}
