import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { PressHandler } from './usePress';

type Props = {
  title: string;
  text: string;
  verb: string;
  onConfirm: PressHandler;
  /** Draws the button that raises the question. */
  children(ask: () => void): ReactNode;
};

/** Asks before a step that cannot be undone. It closes afterwards, so that a failure is seen. */
export function ConfirmSheet({ title, text, verb, onConfirm, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  async function confirm(): Promise<void> {
    await onConfirm();
    close();
  }

  return (
    <>
      {children(() => setAsking(true))}
      {asking && (
        <Sheet title={title} onClose={close}>
          <Text>{text}</Text>
          <Button label={verb} variant="danger" onPress={confirm} />
          <Button label={t('common.notNow')} variant="outline" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
