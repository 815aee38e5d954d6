import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContact } from '../queries';
import { ReachButton } from './ReachButton';

/** For the top bar of a long screen, where it stays in sight. */
export function CallAdviser({ farmId }: { farmId: string }): ReactElement | null {
  const { t } = useTranslation();
  const contact = useContact(farmId).data;
  if (!contact?.phone) return null;
  return (
    <ReachButton
      contact={contact}
      by="call"
      icon="call"
      label={t('contact.call')}
      spokenLabel={t('contact.callAdviser')}
    />
  );
}
