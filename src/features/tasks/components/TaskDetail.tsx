import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { IconButton } from '@/components/IconButton';
import { Menu, MenuItem } from '@/components/Menu';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { capitalize } from '@/core/text';
import { ContactCard } from '@/features/contact/components/ContactCard';
import { useLacksAccount } from '@/features/contact/queries';
import { PLACE_LOOKS } from '@/features/places/labels';
import { usePlace } from '@/features/places/queries';
import { DeleteButton } from '@/features/saving/components/DeleteButton';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { useWrite } from '@/features/saving/useWrite';
import { useVisit } from '@/features/visits/queries';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import { deleteTask, stopRepeating } from '../actions';
import type { TaskInFull } from '../reads';
import { repeatLabel } from '../repeats';
import { AnswerForClient } from './AnswerForClient';
import { shownStatus, TaskStatusPill } from './TaskStatusPill';

export function TaskDetail({ task }: { task: TaskInFull }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const open = useGatedOpen();
  const write = useWrite();
  const place = usePlace(task.placeId).data;
  const lacksAccount = useLacksAccount(task.farmId);
  const visit = useVisit(task.visitId ?? '').data;
  const { id } = task;
  const isOpen = task.status === 'open';
  const couldNot = task.status === 'could_not';
  const repeats = task.recurrence !== 'none';

  const stop = (): Promise<void> =>
    write(
      (action) => stopRepeating(action, id),
      () => showToast({ text: t('tasks.stopped') }),
    );

  return (
    <Screen
      title={t('tasks.task')}
      help={t('tasks.taskHelp')}
      actions={lacksAccount && <AnswerForClient task={task} />}
      tools={
        <>
          {isOpen && (
            <IconButton
              icon="create-outline"
              label={t('tasks.edit')}
              onPress={() => open(`/task/${id}/edit`)}
            />
          )}
          <DeleteButton
            label={t('tasks.delete')}
            question={t('tasks.deleteTitle')}
            text={t(isOpen && repeats ? 'tasks.deleteSeriesText' : 'tasks.deleteText')}
            remove={(action) => deleteTask(action, id)}
          />
        </>
      }
    >
      <Card>
        <Text variant="heading">{capitalize(task.title)}</Text>
        <TaskStatusPill status={shownStatus(task, today)} />
        {!!task.reason && (
          <Fact icon="chatbubble-outline" label={t('tasks.reason')} text={task.reason} />
        )}
        <Fact
          icon="calendar-outline"
          label={t('tasks.dueDate')}
          text={format.day(task.dueDate, 'full')}
        />
        <Fact icon="repeat" label={t('tasks.repeat')} text={repeatLabel(task.recurrence, t)} />
        {repeats && <Button variant="outline" label={t('tasks.stopRepeating')} onPress={stop} />}
        {couldNot && task.nextDue && (
          <Callout
            tone="info"
            icon="calendar"
            text={t('answers.nextDue', { day: format.nearDay(task.nextDue, today) })}
          />
        )}
        {couldNot && (
          <Button
            variant={task.nextDue ? 'outline' : 'brand'}
            icon="calendar-outline"
            label={t('answers.setAgain')}
            onPress={() => open(`/task/new?like=${id}`)}
          />
        )}
      </Card>
      {couldNot && <ContactCard farmId={task.farmId} />}
      <Menu>
        <MenuItem
          icon="leaf"
          tone="good"
          title={task.farmName}
          onPress={() => router.navigate(`/farm/${task.farmId}`)}
        />
        {place && (
          <MenuItem
            {...PLACE_LOOKS[place.kind]}
            title={place.name}
            onPress={() => router.navigate(`/place/${place.id}`)}
          />
        )}
        {visit && (
          <MenuItem
            icon="time"
            tone="info"
            title={t('tasks.fromVisit')}
            onPress={() => router.navigate(`/visit/${visit.id}`)}
          />
        )}
      </Menu>
    </Screen>
  );
}
