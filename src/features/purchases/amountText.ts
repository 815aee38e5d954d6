import { rateOf, unitLabel } from '@/core/dictation/units';
import type { PurchaseItem } from '@/core/records/entities';
import { capitalize } from '@/core/text';
import type { Format } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type { Line } from './shoppingList';

type Amount = Pick<PurchaseItem, 'quantity' | 'unit'>;

/** "2.5 liters", "1 bag", "2,5 litros por hectárea". */
export function amountText({ quantity, unit }: Amount, { language, number }: Format): string {
  const rate = rateOf(unit);
  const amount = `${number(quantity)} ${unitLabel(rate?.unit ?? unit, quantity, language)}`;
  if (!rate) return amount;
  return i18n.t(rate.area === 'ha' ? 'buying.perHa' : 'buying.perAcre', { amount, lng: language });
}

/** "Fungicide: 2.5 liters". */
export const purchaseText = (item: Amount & { product: string }, format: Format): string =>
  `${capitalize(item.product)}: ${amountText(item, format)}`;

/** "North block has 2.5 ha", which the shop needs to turn a rate into an amount. Else empty. */
export function landText({ unit, parts }: Line, { language, number }: Format): string {
  const [{ landName, hectares }] = parts;
  if (!rateOf(unit) || !hectares) return '';
  return i18n.t('buying.land', { name: landName, area: number(hectares), lng: language });
}
