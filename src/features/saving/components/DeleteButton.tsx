import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { goBack } from '@/components/goBack';
import { IconButton } from '@/components/IconButton';
import type { Action } from '@/db/action';
import { useGate } from '../useGate';
import { useWrite } from '../useWrite';

type Props = {
  label: string;
  question: string;
  text: string;
  remove(action: Action): Promise<void>;
};

/** A tool that asks, deletes the screen's record, and leaves the screen. */
export function DeleteButton({ label, question, text, remove }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const mayWrite = useGate();
  return (
    <ConfirmSheet
      title={question}
      text={text}
      verb={t('common.delete')}
      onConfirm={() => write(remove, () => goBack())}
    >
      {(ask) => (
        <IconButton icon="trash-outline" label={label} onPress={() => mayWrite() && ask()} />
      )}
    </ConfirmSheet>
  );
}
