import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { copyText } from '@/device/share';
import { phoneText } from '../links';
import type { Contact } from '../reads';

type Props = { contact: Contact; text?: string; onClose(): void };

/** For a device with no dialer. It only asks, since a call cancelled on an iPhone looks the same. */
export function NumberSheet({ contact, text, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [copied, setCopied] = useState<boolean>();
  const copy = (what: string): Promise<void> =>
    copyText(what).then(setCopied, () => setCopied(false));
  return (
    <Sheet title={t('contact.didNotOpen')} onClose={onClose}>
      <Text>{t('contact.useAnotherPhone', { name: contact.name || contact.farmName })}</Text>
      <Text selectable variant="huge" className="text-center">
        {phoneText(contact.phone)}
      </Text>
      <Button icon="copy" label={t('contact.copyNumber')} onPress={() => copy(contact.phone)} />
      {!!text && (
        <Button variant="outline" label={t('contact.copyMessage')} onPress={() => copy(text)} />
      )}
      {copied === true && <Callout tone="good" text={t('contact.copied')} />}
      {copied === false && <Callout tone="brand" text={t('contact.copyFailed')} />}
    </Sheet>
  );
}
