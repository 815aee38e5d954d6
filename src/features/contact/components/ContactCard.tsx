import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRole } from '@/auth/store';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { phoneText } from '../links';
import { useContact } from '../queries';
import type { Contact } from '../reads';
import { ReachButton } from './ReachButton';

/** The other party to a farm, with Call and Message. It works offline and after the trial. */
export function ContactCard({ farmId }: { farmId: string }): ReactElement | null {
  const contact = useContact(farmId).data;
  return contact ? <PersonCard contact={contact} /> : null;
}

type Props = {
  contact: Contact;
  /** Says who this is, where "Your adviser" would not be enough. */
  caption?: string;
};

export function PersonCard({ contact, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useGatedOpen();
  const isOwner = useRole() === 'owner';
  const { farmId, personId, phone, standing } = contact;
  const name = contact.name || contact.farmName;
  const whyNoNumber = {
    known: isOwner ? t('contact.adviserAsked') : t('contact.noNumber'),
    awaited: t('contact.notHereYet'),
    closed: t('contact.gone'),
  }[standing];

  return (
    <Card>
      {/* Enlarged text moves under the tile and takes the whole width. */}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <IconTile name="person" tone="info" />
        <View className="shrink grow basis-[11rem]">
          <Text variant="detail" ink="quiet">
            {caption ?? t(isOwner ? 'contact.yourAdviser' : 'contact.client')}
          </Text>
          {!!contact.name && <Text variant="strong">{contact.name}</Text>}
          {!!phone && <Text selectable>{phoneText(phone)}</Text>}
        </View>
      </View>
      {phone ? (
        <ButtonRow>
          <ReachButton
            grow
            contact={contact}
            by="call"
            icon="call"
            label={t('contact.call')}
            spokenLabel={t('contact.callName', { name })}
          />
          <ReachButton
            grow
            contact={contact}
            by="message"
            icon="chatbubble"
            variant="outline"
            label={t('contact.message')}
            spokenLabel={t('contact.messageName', { name })}
          />
        </ButtonRow>
      ) : (
        <Text>{whyNoNumber}</Text>
      )}
      {!phone && !personId && (
        <Button
          variant="outline"
          label={t('contact.addNumber')}
          onPress={() => open(`/farm/${farmId}/edit`)}
        />
      )}
    </Card>
  );
}
