import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/Blank';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Fact } from '@/components/Fact';
import { Heading } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { Menu, MenuItem } from '@/components/Menu';
import { VisitCard } from '@/features/history/components/VisitCard';
import { useVisitHistory } from '@/features/history/queries';
import type { PastVisit } from '@/features/history/reads';
import { DeleteButton } from '@/features/saving/components/DeleteButton';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { TaskRow } from '@/features/tasks/components/TaskRow';
import { useTasksAt } from '@/features/tasks/queries';
import type { ListedTask } from '@/features/tasks/reads';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import { PLACE_LOOKS, placeDetails } from '../labels';
import type { Place } from '../reads';

/** A plot or storehouse, with the visits, tasks and photos that name it. */
export function PlaceHistory({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const open = useGatedOpen();
  const { id, kind, name, farmId } = place;
  const lists = { visits: useVisitHistory({ placeId: id }), tasks: useTasksAt(id) };
  const [shown, setShown] = useState<keyof typeof lists>('visits');
  const choices = [
    { value: 'visits', label: t('farm.visits') },
    { value: 'tasks', label: t('tabs.tasks') },
  ] as const;
  return (
    <ListScreen<PastVisit | ListedTask>
      title={name}
      help={t('places.help')}
      query={lists[shown]}
      renderItem={(item) =>
        'dueDate' in item ? <TaskRow task={item} today={today} /> : <VisitCard visit={item} />
      }
      tools={
        <>
          <IconButton
            icon="create-outline"
            label={t(`places.${kind}.edit`)}
            onPress={() => open(`/place/${id}/edit`)}
          />
          <DeleteButton
            label={t(`places.${kind}.delete`)}
            question={t('places.deleteTitle', { name })}
            text={t('places.deleteText')}
            remove={(action) => action.remove(kind, id)}
          />
        </>
      }
      header={
        <>
          <Card>
            <Fact
              icon={PLACE_LOOKS[kind].icon}
              label={t(`places.${kind}.one`)}
              text={placeDetails(place, t, format) || name}
            />
          </Card>
          <Heading>{t('farm.history')}</Heading>
          <Menu>
            <MenuItem
              icon="images"
              tone="brand"
              title={t('farm.photos')}
              onPress={() => router.push(`/farm/${farmId}/photos?placeId=${id}`)}
            />
          </Menu>
          <Chips label={t('farm.history')} choices={choices} chosen={shown} onPress={setShown} />
        </>
      }
      empty={
        <Blank
          icon="time-outline"
          title={t(`places.empty.${shown}`)}
          text={t('places.emptyHint', { name })}
        />
      }
    />
  );
}
