import type { TFunction } from 'i18next';
import type { Format } from '@/locales/format';
import { landText, purchaseText } from './amountText';
import { countOld, FRESH_DAYS, wantedNow, type Line } from './shoppingList';

/** Empty when nothing is. */
export function leftOutText(lines: readonly Line[], t: TFunction): string {
  const count = countOld(lines);
  return count ? t('buying.oldLeftOut', { count, days: FRESH_DAYS }) : '';
}

/** The shopping list as plain text, to share or to hear. */
export function listText(lines: readonly Line[], t: TFunction, format: Format): string {
  const items = wantedNow(lines).map((line) =>
    [`• ${purchaseText(line, format)}`, landText(line, format)].filter(Boolean).join('. '),
  );
  const list = [t('buying.listTitle'), ...items].join('\n');
  return `${list}\n\n${leftOutText(lines, t)}`.trim();
}
