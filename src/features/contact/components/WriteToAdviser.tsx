import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@/core/lists';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useProfile } from '@/features/settings/queries';
import { farmNames } from '../messageText';
import type { Contact } from '../reads';
import { ReachButton, type ButtonLook } from './ReachButton';

type Props = ButtonLook & {
  /** The farms that the matter concerns. */
  farms: readonly Contact[];
  /** What to say to the adviser of some of those farms. */
  matter(farmIds: string[]): string;
};

/**
 * Opens an SMS that already names the owner, the farm and the matter. Only a matter that several
 * advisers share asks whom it is for. With no number to write to, there is no button.
 */
export function WriteToAdviser({ farms, matter, ...look }: Props): ReactElement | null {
  const { t } = useTranslation();
  const owner = useProfile().name;
  const [choosing, setChoosing] = useState(false);
  const letters = groupBy(
    farms.filter(({ phone }) => phone),
    ({ personId }) => personId,
  ).map((own) => {
    const [contact] = own;
    const greeting = t('contact.greeting', { adviser: contact.name, owner, farms: farmNames(own) });
    const text = `${greeting} ${matter(own.map(({ farmId }) => farmId))}`;
    return { name: `${contact.name} (${farmNames(own)})`, contact, text };
  });

  const [first, second] = letters;
  if (!first) return null;
  if (!second) {
    return (
      <ReachButton
        variant="outline"
        {...look}
        by="message"
        contact={first.contact}
        text={first.text}
      />
    );
  }
  return (
    <>
      <Button variant="outline" {...look} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title={t('contact.askWhom')} onClose={() => setChoosing(false)}>
          {letters.map(({ name, ...letter }) => (
            <ReachButton
              key={letter.contact.farmId}
              variant="outline"
              by="message"
              label={name}
              {...letter}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
