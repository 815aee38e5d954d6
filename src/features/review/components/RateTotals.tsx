import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { rateOf } from '@/core/dictation/units';
import { amountText } from '@/features/purchases/amountText';
import { useFormat } from '@/locales/format';
import type { RowIn } from '../edits';
import { totalFor } from '../rows';
import type { Review } from '../useReview';

type Props = { row: RowIn<'purchases'>; review: Review };

/** Offers to turn a rate into the amount to buy, for the visit's plot or the whole farm. */
export function RateTotals({ row, review }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!rateOf(row.unit)) return null;
  return (
    <View className="gap-2 px-3 pb-3">
      {review.areas.map(({ name, hectares }, index) => {
        const total = totalFor(row, hectares);
        const area = format.number(hectares);
        return (
          total && (
            <Button
              key={index}
              variant="outline"
              icon="calculator-outline"
              label={t(review.areas.length > 1 ? 'review.totalAt' : 'review.total', {
                amount: amountText(total, format),
                area,
                name,
              })}
              onPress={() =>
                review.change(row.id, { ...total, quantity: format.typed(total.quantity) })
              }
            />
          )
        );
      })}
      {review.areas.length === 0 && (
        <Text variant="detail" ink="quiet">
          {t('review.noArea')}
        </Text>
      )}
    </View>
  );
}
