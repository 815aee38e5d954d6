import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import type { NonEmpty } from '@/core/lists';
import { capitalize } from '@/core/text';
import { shownStatus, TaskStatusPill } from '@/features/tasks/components/TaskStatusPill';
import type { ListedTask } from '@/features/tasks/reads';
import { repeatLabel } from '@/features/tasks/repeats';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';

/** A weekly task has 260 repeats after five years. */
const SHOWN = 3;

/** A task that a visit made, and how it went the last few times. */
export function TaskOutcomes({ repeats }: { repeats: NonEmpty<ListedTask> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [{ title, recurrence }] = repeats;
  return (
    <Card>
      <Text variant="strong">{capitalize(title)}</Text>
      {recurrence !== 'none' && <Fact icon="repeat" text={repeatLabel(recurrence, t)} />}
      {repeats.slice(0, SHOWN).map(({ id, dueDate, status, reason }) => (
        <View key={id} className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text>{format.nearDay(dueDate, today)}</Text>
            <TaskStatusPill status={shownStatus({ status, dueDate }, today)} />
          </View>
          {!!reason && <Text ink="quiet">{t('answers.reasonGiven', { reason })}</Text>}
        </View>
      ))}
      {repeats.length > SHOWN && (
        <Text variant="detail" ink="quiet">
          {t('visits.earlier', { count: repeats.length - SHOWN })}
        </Text>
      )}
    </Card>
  );
}
