import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/Blank';
import { Button, ButtonRow } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { mondayOf, type Day } from '@/core/days';
import { WaitingVisits } from '@/features/dictation/components/WaitingVisits';
import { useOpenDictation } from '@/features/dictation/useOpenDictation';
import { NoFarms } from '@/features/farms/components/NoFarms';
import { useHasFarms } from '@/features/farms/queries';
import { useStanding } from '@/features/plans/useStanding';
import { StopCard } from '@/features/route/components/StopCard';
import { WeekMap } from '@/features/route/components/WeekMap';
import { WeekSelector } from '@/features/route/components/WeekSelector';
import { useWeek } from '@/features/route/queries';
import { fromTodayOn, type RouteStop } from '@/features/route/reads';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { AskForPhone } from '@/features/settings/components/AskForPhone';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';

export default function Route(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const open = useGatedOpen();
  const dictate = useOpenDictation();
  const hasFarms = useHasFarms() ?? true;
  // With no farm there is nothing to dictate, but after the trial the button leads to Plans.
  const offersDictate = useStanding().kind === 'readOnly' || hasFarms;
  // Null follows the calendar, so that an app left open moves on to the new week.
  const [otherWeek, setOtherWeek] = useState<Day | null>(null);
  const thisWeek = mondayOf(today);
  const monday = otherWeek ?? thisWeek;
  const week = useWeek(monday);

  const isEarlier = ({ scheduledFor }: RouteStop): boolean =>
    thisWeek <= scheduledFor && scheduledFor < today;

  function groupOf(stop: RouteStop): { id: string; title: string } {
    if (isEarlier(stop)) return { id: 'earlier', title: t('route.earlier') };
    const id = stop.scheduledFor;
    const day = format.day(id, 'long');
    return { id, title: id === today ? `${t('common.today')} · ${day}` : day };
  }

  return (
    <ListScreen
      root
      title={t('tabs.route')}
      help={t('route.help')}
      query={{ ...week, data: week.data && fromTodayOn(week.data, today) }}
      groupOf={groupOf}
      renderItem={(stop) => (
        <StopCard stop={stop} today={today} dated={isEarlier(stop)} onDictate={dictate} />
      )}
      header={
        <>
          <AskForPhone />
          <WaitingVisits />
          {hasFarms && (
            <WeekSelector
              monday={monday}
              onChange={(day) => setOtherWeek(day === thisWeek ? null : day)}
            />
          )}
          <WeekMap stops={week.data ?? []} />
        </>
      }
      empty={
        hasFarms ? (
          <Blank icon="map-outline" title={t('route.empty')} text={t('route.emptyHint')} />
        ) : (
          <NoFarms />
        )
      }
      actions={
        offersDictate && (
          <ButtonRow>
            {hasFarms && (
              <Button
                variant="outline"
                icon="add"
                label={t('route.newVisit')}
                onPress={() => open(`/plan-visit?day=${otherWeek ?? today}`)}
              />
            )}
            <Button grow icon="mic" label={t('route.dictate')} onPress={() => dictate()} />
          </ButtonRow>
        )
      }
    />
  );
}
