import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { RegenerateButton } from '@/features/invite/components/RegenerateButton';
import { AskForPhone } from '@/features/settings/components/AskForPhone';
import { useProfile } from '@/features/settings/queries';
import { offerText } from '@/features/sharing/offerText';

export default function MyCode(): ReactElement {
  const { t } = useTranslation();
  const { name } = useProfile();
  const code = useSession().account.inviteCode ?? '';
  const invitation = t('clients.invitation', { name, code, app: t('common.appName') });
  return (
    <Screen
      title={t('clients.myCode')}
      help={t('clients.myCodeHelp')}
      actions={
        <>
          <Button
            icon="share-social"
            label={t('clients.shareCode')}
            onPress={() => offerText(invitation)}
          />
          <RegenerateButton code={code} />
        </>
      }
    >
      <Card>
        <Text
          selectable
          variant="huge"
          // A screen reader spells it, and does not try it as a word.
          aria-label={[...code].join(' ')}
          className="rounded-tile bg-quiet-tint py-8 text-center tracking-[6px]"
        >
          {code}
        </Text>
        <Text ink="quiet" className="text-center">
          {t('clients.myCodeHint')}
        </Text>
      </Card>
      <AskForPhone />
    </Screen>
  );
}
