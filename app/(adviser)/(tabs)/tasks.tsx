import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/Blank';
import { Chips } from '@/components/Chips';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/TextField';
import { NoFarms } from '@/features/farms/components/NoFarms';
import { useHasFarms } from '@/features/farms/queries';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { TaskRow } from '@/features/tasks/components/TaskRow';
import { useTaskList } from '@/features/tasks/queries';
import type { FarmTask } from '@/features/tasks/reads';
import { useToday } from '@/hooks/useToday';

const STATUSES = ['open', 'done', 'could_not'] as const;

export default function Tasks(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const open = useGatedOpen();
  const hasFarms = useHasFarms() ?? true;
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const [search, setSearch] = useState('');
  const choices = STATUSES.map((value) => ({ value, label: t(`tasks.filters.${value}`) }));
  const renderTask = (task: FarmTask): ReactElement => (
    <TaskRow task={task} today={today} marksOpen={false} />
  );
  return (
    <ListScreen
      root
      title={t('tabs.tasks')}
      help={t('tasks.help')}
      query={useTaskList({ status, search })}
      groupOf={(task) => ({ id: task.farmId, title: task.farmName })}
      renderItem={renderTask}
      add={hasFarms ? { label: t('tasks.add'), onPress: () => open('/task/new') } : undefined}
      header={
        hasFarms && (
          <>
            <SearchField label={t('clients.search')} value={search} onChange={setSearch} />
            <Chips label={t('tasks.show')} choices={choices} chosen={status} onPress={setStatus} />
          </>
        )
      }
      empty={
        hasFarms ? (
          <Blank
            icon="checkbox-outline"
            title={t(`tasks.empty.${status}`)}
            text={t(search ? 'clients.noMatchHint' : 'tasks.emptyHint')}
          />
        ) : (
          <NoFarms />
        )
      }
    />
  );
}
