import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { goBack } from '@/components/goBack';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showFailure } from '@/features/saving/failureText';
import { useUnsavedWords } from '../queries';
import { notesKey } from '../scratchKeys';
import { DiscardButton } from './DiscardButton';

type Props = { visitId: string; title: string };

/** Words whose farm or visit is gone cannot be saved, but they can still be read and copied. */
export function StrandedWords({ visitId, title }: Props): ReactElement {
  const { t } = useTranslation();
  const { scratch } = useSession().logbook;
  const text = t('dictate.stranded.text');
  const discard = (): Promise<void> =>
    scratch.drop(notesKey(visitId)).then(() => goBack(), showFailure);
  return (
    <RecordScreen title={title} help={t('common.goneHint')} query={useUnsavedWords(visitId)}>
      {(words) => (
        <Screen title={title} help={text}>
          <Callout tone="warn" text={text} />
          <Card>
            <Text selectable>{words}</Text>
          </Card>
          <DiscardButton what="dictate.discard" onDiscard={discard} />
        </Screen>
      )}
    </RecordScreen>
  );
}
