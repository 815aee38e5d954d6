import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRole } from '@/auth/store';
import { Answered } from '@/components/Answered';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { capitalize, shorten } from '@/core/text';
import { WriteToAdviser } from '@/features/contact/components/WriteToAdviser';
import { MATTER_LENGTH } from '@/features/contact/messageText';
import type { Contact } from '@/features/contact/reads';
import { useWriteAhead } from '@/features/saving/useWriteAhead';
import { useFormat } from '@/locales/format';
import { useScale } from '@/theme/scale';
import { setBought } from '../actions';
import { amountText, landText, purchaseText } from '../amountText';
import { totalOf, type Line } from '../shoppingList';

type Props = {
  line: Line;
  /** The contacts of the line's farms, among others. */
  farms: readonly Contact[];
  /** Stands between the amount and the buttons. */
  children?: ReactNode;
};

const BOUGHT = { tone: 'good', icon: 'checkmark-circle' } as const;

export function PurchaseCard({ line, farms, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { large } = useScale();
  const [isBought, write] = useWriteAhead(!!line.boughtAt);
  const isOwner = useRole() === 'owner';
  const product = capitalize(line.product);
  const land = landText(line, format);
  const own = farms.filter(({ farmId }) => line.parts.some((part) => part.farmId === farmId));
  // An adviser ticks only for a client who has no app to tick in.
  const mayTick = isOwner || own.some(({ personId }) => !personId);

  const tick = (bought: boolean): Promise<void> =>
    write(bought, (action) =>
      setBought(
        action,
        line.parts.map(({ id }) => id),
        bought,
      ),
    );

  function question(farmIds: string[]): string {
    const quantity = totalOf(line.parts.filter(({ farmId }) => farmIds.includes(farmId)));
    const item = { product: shorten(product, MATTER_LENGTH), quantity, unit: line.unit };
    return t('buying.question', { item: purchaseText(item, format) });
  }

  return (
    <Card>
      <View>
        <Text variant={large ? 'heading' : 'strong'}>{product}</Text>
        <Text variant={large ? 'heading' : 'body'} ink={isBought ? 'quiet' : 'brand'}>
          {amountText(line, format)}
        </Text>
        {!!land && <Text ink="quiet">{land}</Text>}
      </View>
      {children}
      {!mayTick && line.boughtAt && (
        <Pill {...BOUGHT} label={t('buying.boughtOn', { moment: format.moment(line.boughtAt) })} />
      )}
      {!mayTick && !line.boughtAt && <Pill tone="warn" icon="cart" label={t('buying.notBought')} />}
      {mayTick && isBought && (
        <Answered
          {...BOUGHT}
          label={t('buying.bought')}
          subject={product}
          onUndo={() => tick(false)}
        />
      )}
      {mayTick && !isBought && (
        <ButtonRow>
          <Button
            grow
            variant="good"
            icon="ellipse-outline"
            label={t('buying.bought')}
            spokenLabel={`${t('buying.bought')}: ${product}`}
            onPress={() => tick(true)}
          />
          {isOwner && (
            <WriteToAdviser
              grow
              farms={own}
              matter={question}
              label={t('buying.ask')}
              spokenLabel={t('buying.askAbout', { matter: product })}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
