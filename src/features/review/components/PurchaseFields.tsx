import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chips, type Choice } from '@/components/Chips';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { commonUnits, rateOf, readUnit, unitLabel } from '@/core/dictation/units';
import { fold } from '@/core/text';
import { usePastProducts } from '@/features/purchases/queries';
import { useFormat } from '@/locales/format';
import { quantityOf } from '../rows';
import type { FieldsProps } from './fieldProps';

const SUGGESTIONS = 5;

type StripProps = {
  label: string;
  choices: Choice<string>[];
  chosen: string;
  onPress(value: string): void;
};

/** One line of chips, which leaves room for the keyboard. */
function Strip(chips: StripProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <Chips {...chips} />
    </ScrollView>
  );
}

export function PurchaseFields({
  row,
  long,
  about,
  change,
}: FieldsProps<'purchases'>): ReactElement {
  const { t } = useTranslation();
  const { language, typed } = useFormat();
  const quantity = quantityOf(row) ?? 0;
  const rate = rateOf(row.unit);
  /** Shown while it is being typed, so that "l" does not turn into "liters" under the finger. */
  const [typedUnit, setTypedUnit] = useState<string>();
  const products = usePastProducts(row.product, SUGGESTIONS).filter(
    (product) => fold(product) !== fold(row.product),
  );

  const step = (by: number): void => {
    const next = Number((quantity + by).toFixed(6));
    if (next > 0) change({ quantity: typed(next) });
  };

  function setUnit(unit: string, asTyped?: string): void {
    setTypedUnit(asTyped);
    change({ unit });
  }

  return (
    <>
      <TextField
        {...about('product')}
        multiline={long}
        value={row.product}
        onChangeText={(product) => change({ product })}
      />
      {products.length > 0 && (
        <Strip
          label={t('review.pastProducts')}
          choices={products.map((value) => ({ value, label: value }))}
          chosen=""
          onPress={(product) => change({ product })}
        />
      )}
      <TextField
        {...about('quantity')}
        inputMode="decimal"
        selectTextOnFocus
        value={row.quantity}
        onChangeText={(text) => change({ quantity: text })}
        trailing={
          <View className="flex-row">
            <IconButton
              icon="remove-circle-outline"
              label={t('review.less')}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="add-circle-outline"
              label={t('review.more')}
              onPress={() => step(1)}
            />
          </View>
        }
      />
      <TextField
        {...about('unit')}
        autoCapitalize="none"
        value={typedUnit ?? unitLabel(row.unit, quantity, language)}
        onChangeText={(text) => setUnit(readUnit(text, language), text)}
      />
      <Strip
        label={t('review.usualUnits')}
        choices={commonUnits(language).map((value) => ({
          value,
          label: unitLabel(value, 1, language),
        }))}
        chosen={rate?.unit ?? row.unit}
        onPress={(unit) => setUnit(rate ? `${unit}/${rate.area}` : unit)}
      />
    </>
  );
}
