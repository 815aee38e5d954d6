import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { rateOf } from '@/core/dictation/units';
import { amountText, purchaseText } from '@/features/purchases/amountText';
import { useFormat } from '@/locales/format';
import type { RowIn } from '../edits';
import { quantityOf, totalFor } from '../rows';
import type { Review } from '../useReview';

type Props = { row: RowIn<'purchases'>; review: Review };

/** Offers to turn a rate into the amount to buy, for the visit's plot or the whole farm. */
export function RateTotals({ row, review }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!rateOf(row.unit)) return null;

  /** The owner still needs the dose, so it becomes a recommendation. */
  function buy(total: { quantity: number; unit: string }, land: string): void {
    const dose = purchaseText({ ...row, quantity: quantityOf(row) ?? 0 }, format);
    review.change(review.add('recommendations'), { text: `${dose} (${land})` });
    review.change(row.id, { ...total, quantity: format.typed(total.quantity) });
  }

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
              onPress={() => buy(total, name)}
            />
          )
        );
      })}
      {review.areas.length === 0 && (
        <Button
          variant="outline"
          icon="calculator-outline"
          label={t('review.noArea')}
          onPress={() => router.push(`/farm/${review.visit.farmId}/edit`)}
        />
      )}
    </View>
  );
}
