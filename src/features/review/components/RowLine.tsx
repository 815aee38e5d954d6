import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { capitalize } from '@/core/text';
import { amountText } from '@/features/purchases/amountText';
import { TaskStatusPill } from '@/features/tasks/components/TaskStatusPill';
import { repeatLabel } from '@/features/tasks/repeats';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import type { Row } from '../edits';
import { quantityOf, wordsOf } from '../rows';
import { problemsOf } from '../rowText';
import type { Review } from '../useReview';
import { RateTotals } from './RateTotals';

type Props = { row: Row; review: Review; onOpen(id: string): void };

function Line({ row, review, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const problems = problemsOf(row, t);
  const answer = review.answers[row.id];
  const words = wordsOf(row).trim() || t('review.blank');

  function figures(): string {
    if (row.section === 'purchases') {
      const quantity = quantityOf(row);
      return quantity ? amountText({ quantity, unit: row.unit }, format) : row.quantity;
    }
    if (row.section !== 'reminders' || problems.has('dueDate')) return '';
    const repeat = row.recurrence !== 'none' && repeatLabel(row.recurrence, t);
    return [format.nearDay(row.dueDate, today), repeat].filter(Boolean).join(' · ');
  }

  return (
    <View testID={`row-${row.section}`}>
      <View className="flex-row items-start">
        <Pressable
          role="button"
          disabled={!!answer}
          onPress={() => onOpen(row.id)}
          className="min-h-12 flex-1 justify-center gap-1 py-3 pl-3 active:bg-quiet-tint"
        >
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text>{capitalize(words)}</Text>
            {!!figures() && <Text variant="tag">{figures()}</Text>}
          </View>
          {row.doubts.map((doubt) => (
            <Pill key={doubt} tone="warn" icon="help-circle" label={t(`review.doubts.${doubt}`)} />
          ))}
          {[...problems].map(([field, problem]) => (
            <Pill key={field} tone="brand" icon="alert-circle" label={problem} />
          ))}
          {review.bought.includes(row.id) && (
            <Pill tone="good" icon="checkmark-circle" label={t('buying.boughtBefore')} />
          )}
          {answer && <TaskStatusPill status={answer} />}
          {answer && (
            <Text variant="detail" ink="quiet">
              {t('review.answered')}
            </Text>
          )}
        </Pressable>
        {answer ? (
          <View className="w-3" />
        ) : (
          <IconButton
            icon="close"
            ink="quiet"
            label={t('review.removeRow', { words })}
            onPress={() => review.remove(row)}
          />
        )}
      </View>
      {row.section === 'purchases' && <RateTotals row={row} review={review} />}
    </View>
  );
}

/** One row at a glance, with its doubts and problems. Typing in one row redraws no other. */
export const RowLine = memo(
  Line,
  (before, after) =>
    before.row === after.row &&
    before.review.answers === after.review.answers &&
    before.review.bought === after.review.bought &&
    before.review.areas === after.review.areas,
);
