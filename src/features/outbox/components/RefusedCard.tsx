import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '@/auth/store';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { showFailure } from '@/features/saving/failureText';
import { useFormat } from '@/locales/format';
import { refusalText } from '@/locales/problemText';
import { changeText } from '../changeText';
import type { Outbox } from '../reads';

/** One action that the server would not take. Its text can be copied before it is discarded. */
export function RefusedCard({ item }: { item: Outbox['refused'][number] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { engine } = useSession();
  const { actionId, problem, changes, farmName, waiting } = item;
  const alsoLost = waiting > 0 ? ` ${t('outbox.discardAlso', { count: waiting })}` : '';
  return (
    <Card>
      <Callout tone="brand" text={refusalText(problem)} />
      {!!farmName && <Fact icon="leaf-outline" text={farmName} />}
      {changes.map((change, index) => {
        const { heading, lines } = changeText(change, t, format);
        return (
          <View key={index}>
            <Text variant="strong">{heading}</Text>
            {lines.length > 0 && <Text selectable>{lines.join('\n')}</Text>}
          </View>
        );
      })}
      <ButtonRow>
        <Button
          grow
          label={t('outbox.retry')}
          onPress={() => engine.retry(actionId).catch(showFailure)}
        />
        <ConfirmSheet
          title={t('outbox.discardQuestion')}
          text={t('outbox.discardText') + alsoLost}
          verb={t('outbox.discardVerb')}
          onConfirm={() => engine.discard(actionId).catch(showFailure)}
        >
          {(ask) => <Button grow variant="outline" label={t('common.discard')} onPress={ask} />}
        </ConfirmSheet>
      </ButtonRow>
    </Card>
  );
}
