import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { openPhoneLink } from '@/device/dialer';
import { callLink, messageLink } from '../links';
import type { Contact } from '../reads';
import { NumberSheet } from './NumberSheet';

export type ButtonLook = Omit<ComponentProps<typeof Button>, 'onPress'>;

type Props = ButtonLook & {
  contact: Contact;
  by: 'call' | 'message';
  /** What the message starts out with. */
  text?: string;
};

/** One tap to the phone's dialer or SMS app. If neither opens, the number is shown instead. */
export function ReachButton({ contact, by, text, ...look }: Props): ReactElement {
  const [stuck, setStuck] = useState(false);
  const link = by === 'call' ? callLink(contact.phone) : messageLink(contact.phone, text);
  return (
    <>
      <Button {...look} onPress={async () => setStuck(!(await openPhoneLink(link)))} />
      {stuck && <NumberSheet contact={contact} text={text} onClose={() => setStuck(false)} />}
    </>
  );
}
