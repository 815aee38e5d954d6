import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/Callout';
import { Chips } from '@/components/Chips';
import { Labelled } from '@/components/Labelled';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import { isUntouched } from '../actions';
import type { VisitProps } from './WithNotes';

export function VisitHeading({ subject: { farm, visit }, notes }: VisitProps): ReactElement {
  const day = visit && !isUntouched(visit) ? visit.scheduledFor : notes.day;
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="heading">{farm.name}</Text>
      <Text variant="detail" ink="quiet">
        {useFormat().day(day, 'weekday')}
      </Text>
    </View>
  );
}

/**
 * A visit planned for another day is taken to happen on the day it is
 * dictated, so that "tomorrow" means tomorrow. One that is only written up late can keep its day.
 */
export function VisitDay({ subject: { visit }, notes }: VisitProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const settled = visit && !isUntouched(visit);
  const planned = visit?.scheduledFor ?? notes.day;
  const days = [...new Set([today, notes.day, planned])].filter((day) => day <= today);
  const label = t('dictate.day.label');
  return (
    <>
      {!settled && planned > today && (
        <Callout
          tone="info"
          text={t('dictate.day.early', { day: format.day(planned, 'weekday') })}
        />
      )}
      {!settled && days.length > 1 && (
        <Labelled label={label} hint={t('dictate.day.hint')}>
          <Chips
            label={label}
            choices={days.map((value) => ({ value, label: format.nearDay(value, today) }))}
            chosen={notes.day}
            onPress={notes.setDay}
          />
        </Labelled>
      )}
      {(visit?.status === 'cancelled' || visit?.status === 'rescheduled') && (
        <Callout tone="warn" text={t(`dictate.day.${visit.status}`)} />
      )}
    </>
  );
}
