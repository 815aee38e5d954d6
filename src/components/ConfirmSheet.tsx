import type { ReactElement } from 'react';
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
  onClose(): void;
};

/** Asks before a step that cannot be undone. */
export function ConfirmSheet({ title, text, verb, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{text}</Text>
      <Button label={verb} onPress={onConfirm} />
      <Button label={t('common.notNow')} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
