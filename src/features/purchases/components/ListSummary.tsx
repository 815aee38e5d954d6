import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useFormat } from '@/locales/format';
import { wantedNow, type Line } from '../shoppingList';

/** How much is left, how fresh the list is, and the way to the counter. */
export function ListSummary({ lines }: { lines: readonly Line[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const syncedAt = useSyncStatus('lastSyncedAt');
  const count = wantedNow(lines).length;
  const none = lines.some(({ isOld }) => !isOld) ? t('buying.allBought') : t('buying.nothingNew');
  return (
    <>
      <View>
        {lines.length > 0 && (
          <Text variant="strong">{count ? t('buying.left', { count }) : none}</Text>
        )}
        {syncedAt && (
          <Text ink="quiet">{t('buying.updated', { moment: format.moment(syncedAt) })}</Text>
        )}
      </View>
      {/* It stays after the last tick, so that the list does not jump under the finger. */}
      {lines.some(({ isOld }) => !isOld) && (
        <Button
          icon="storefront"
          label={t('buying.showAtShop')}
          onPress={() => router.navigate('/shop')}
        />
      )}
    </>
  );
}
