import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Text } from '@/components/Text';
import { ShareTextButton } from '@/features/sharing/components/ShareTextButton';
import { ReadAloudButton } from '@/features/voice/components/ReadAloudButton';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useFormat } from '@/locales/format';
import { listText } from '../listText';
import { wantedNow, type Line } from '../shoppingList';

/** How much is left, how fresh the list is, and the way to the counter. */
export function ListSummary({ lines }: { lines: readonly Line[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const syncedAt = useSyncStatus('lastSyncedAt');
  const count = wantedNow(lines).length;
  const text = listText(lines, t, format);
  const hasFresh = lines.some(({ isOld }) => !isOld);
  const none = hasFresh ? t('buying.allBought') : t('buying.nothingNew');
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
      {/* These stay after the last tick, so that the list does not jump under the finger. */}
      {hasFresh && (
        <View className="gap-2">
          <Button
            icon="storefront"
            label={t('buying.showAtShop')}
            onPress={() => router.navigate('/shop')}
          />
          <ButtonRow>
            <ShareTextButton grow text={text} label={t('buying.share')} />
            <ReadAloudButton worded text={text} label={t('buying.readAloud')} />
          </ButtonRow>
        </View>
      )}
    </>
  );
}
