import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/Blank';
import { Callout } from '@/components/Callout';
import { Heading } from '@/components/Heading';
import { ListScreen } from '@/components/ListScreen';
import { useOwnFarms } from '@/features/contact/queries';
import { AskedBy } from '@/features/purchases/components/AskedBy';
import { ListSummary } from '@/features/purchases/components/ListSummary';
import { PurchaseCard } from '@/features/purchases/components/PurchaseCard';
import { useShoppingList } from '@/features/purchases/queries';
import { FRESH_DAYS, type Line } from '@/features/purchases/shoppingList';

export default function ToBuy(): ReactElement {
  const { t } = useTranslation();
  const list = useShoppingList();
  const farms = useOwnFarms().data;
  const lines = list.data ?? [];
  const firstOldId = lines.find(({ isOld }) => isOld)?.id;
  const renderLine = (line: Line): ReactElement => (
    <>
      {line.id === firstOldId && (
        <>
          <Heading>{t('buying.old', { days: FRESH_DAYS })}</Heading>
          <Callout tone="warn" text={t('buying.oldHint')} />
        </>
      )}
      <PurchaseCard key={line.id} line={line} farms={farms ?? []}>
        <AskedBy line={line} farms={farms ?? []} />
      </PurchaseCard>
    </>
  );
  return (
    <ListScreen
      root
      title={t('tabs.toBuy')}
      help={t('buying.help')}
      query={list}
      header={<ListSummary lines={lines} />}
      renderItem={renderLine}
      empty={<Blank icon="cart-outline" title={t('buying.empty')} text={t('buying.emptyHint')} />}
    />
  );
}
