import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { groupBy } from '@/core/lists';
import type { Contact } from '@/features/contact/reads';
import { useFormat } from '@/locales/format';
import { amountText } from '../amountText';
import { totalOf, type Line } from '../shoppingList';

const SHOWN = 4;
const NO_BREAK = '\u00a0';

/** The visits that asked for a line, and how much each one asked for. */
export function AskedBy({ line, farms }: { line: Line; farms: readonly Contact[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const visits = groupBy(line.parts, ({ visitId }) => visitId);
  return (
    <View className="gap-1 border-l-4 border-line pl-3">
      {visits.slice(0, SHOWN).map((parts) => {
        const [{ visitId, farmId, day, unit }] = parts;
        const farm = farms.length > 1 && farms.find((each) => each.farmId === farmId)?.farmName;
        const visit = t('buying.fromVisit', {
          day: format.day(day, line.isOld ? 'date' : 'short'),
        });
        const amount = visits.length > 1 && amountText({ quantity: totalOf(parts), unit }, format);
        return (
          <Text key={visitId} variant="detail" ink="quiet">
            {`${visit}${farm ? `, ${farm}` : ''}${amount ? `: ${amount.replace(' ', NO_BREAK)}` : ''}`}
          </Text>
        );
      })}
      {visits.length > SHOWN && (
        <Text variant="detail" ink="quiet">
          {t('buying.moreVisits', { count: visits.length - SHOWN })}
        </Text>
      )}
    </View>
  );
}
