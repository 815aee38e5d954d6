import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { ShopList } from '@/features/purchases/components/ShopList';
import { useShoppingList } from '@/features/purchases/queries';

export default function Shop(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('buying.shopTitle')} help={t('buying.shopHelp')}>
      <Loaded query={useShoppingList()}>{(lines) => <ShopList lines={lines} />}</Loaded>
    </Screen>
  );
}
