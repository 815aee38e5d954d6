import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank } from '@/components/Blank';
import { Text } from '@/components/Text';
import { capitalize } from '@/core/text';
import { useFormat } from '@/locales/format';
import { amountText, landText } from '../amountText';
import { leftOutText } from '../listText';
import { wantedNow, type Line } from '../shoppingList';

/** To be read across a counter: nothing to tap by accident, and the screen stays lit. */
export function ShopList({ lines }: { lines: readonly Line[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const wanted = wantedNow(lines);
  const leftOut = leftOutText(lines, t);
  return (
    <>
      {wanted.length === 0 && <Blank icon="cart-outline" title={t('buying.empty')} />}
      {wanted.map((line) => (
        <View key={line.id} className="border-t-2 border-night pt-4">
          <Text variant="huge">{capitalize(line.product)}</Text>
          <Text variant="huge" ink="brand">
            {amountText(line, format)}
          </Text>
          {!!landText(line, format) && <Text variant="heading">{landText(line, format)}</Text>}
        </View>
      ))}
      {!!leftOut && <Text ink="quiet">{leftOut}</Text>}
    </>
  );
}
