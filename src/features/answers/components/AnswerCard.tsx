import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Answered } from '@/components/Answered';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { capitalize, shorten } from '@/core/text';
import { WriteToAdviser } from '@/features/contact/components/WriteToAdviser';
import { MATTER_LENGTH } from '@/features/contact/messageText';
import { useWriteAhead } from '@/features/saving/useWriteAhead';
import { answerTask, undoAnswer } from '@/features/tasks/actions';
import { TaskStatusPill } from '@/features/tasks/components/TaskStatusPill';
import { repeatLabel } from '@/features/tasks/repeats';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import { keepInPlace } from '../answeredToday';
import type { MonthTaskRow } from '../monthRows';

type Props = { row: MonthTaskRow; onCouldNot(): void };

/** A task with its two actions: Done and Couldn't, or once answered, Undo and perhaps Send. */
export function AnswerCard({ row: { task, farm, namesFarm }, onCouldNot }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [status, write] = useWriteAhead(task.status);
  const { id, dueDate, recurrence, reason } = task;
  const title = capitalize(task.title);
  const where = [namesFarm && farm.farmName, task.placeName].filter(Boolean).join(', ');
  const isLate = dueDate < today;
  const named = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: `${label}: ${title}`,
  });

  const done = (): Promise<void> =>
    write('done', (action) => {
      keepInPlace(id, today);
      return answerTask(action, id, 'done');
    });
  const undo = (): Promise<void> => write('open', (action) => undoAnswer(action, id));

  function excuse(): string {
    const day = format.day(dueDate, 'short');
    const what = t('answers.couldNotMessage', { task: shorten(title, MATTER_LENGTH), day });
    return reason ? `${what} ${t('answers.reasonGiven', { reason })}` : what;
  }

  return (
    <Card>
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="tag" ink={isLate && status === 'open' ? 'brand' : 'quiet'}>
          {t(isLate ? 'answers.wasDue' : 'answers.due', { day: format.nearDay(dueDate, today) })}
        </Text>
        {recurrence !== 'none' && <Text ink="quiet">{repeatLabel(recurrence, t)}</Text>}
        {!!where && <Text ink="quiet">{where}</Text>}
      </View>
      {status === 'open' && (
        <ButtonRow>
          <Button
            grow
            variant="good"
            icon="ellipse-outline"
            {...named(t('answers.done'))}
            onPress={done}
          />
          <Button grow variant="outline" {...named(t('answers.couldNot'))} onPress={onCouldNot} />
        </ButtonRow>
      )}
      {status === 'done' && (
        <Answered
          tone="good"
          icon="checkmark-circle"
          label={t('answers.done')}
          subject={title}
          onUndo={undo}
        />
      )}
      {status === 'could_not' && (
        <>
          <TaskStatusPill status={status} />
          {!!reason && <Text>{t('answers.reasonGiven', { reason })}</Text>}
          {!!farm.phone && <Text ink="quiet">{t('answers.sendHint', { name: farm.name })}</Text>}
          <ButtonRow>
            <WriteToAdviser
              grow
              variant="brand"
              icon="chatbubble"
              farms={[farm]}
              matter={excuse}
              {...named(t('answers.send'))}
            />
            <Button grow variant="outline" {...named(t('common.undo'))} onPress={undo} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
