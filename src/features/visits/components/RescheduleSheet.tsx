import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Sheet } from '@/components/Sheet';
import { plusDays } from '@/core/days';
import * as field from '@/core/records/fields';
import { useWrite } from '@/features/saving/useWrite';
import { useToday } from '@/hooks/useToday';
import { fieldErrorText } from '@/locales/problemText';
import { rescheduleVisit } from '../actions';
import type { ShownVisit } from '../reads';

export function RescheduleSheet({
  visit,
  onClose,
}: {
  visit: ShownVisit;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const today = useToday();
  const [day, setDay] = useState(
    visit.scheduledFor < today ? today : plusDays(visit.scheduledFor, 1),
  );
  const label = t('route.newDate');

  function objection(): string | undefined {
    if (day === visit.scheduledFor) return t('route.sameDay');
    if (!field.day.safeParse(day).success) return fieldErrorText({ code: 'notDay', field: label });
  }
  const error = objection();

  return (
    <Sheet title={t('route.reschedule')} onClose={onClose}>
      <DayField
        label={label}
        value={day}
        onChange={setDay}
        error={error}
        hint={visit.transcript ? t('route.wordsMove') : undefined}
      />
      <Button
        label={t('common.save')}
        disabled={!!error}
        onPress={() => write((action) => rescheduleVisit(action, visit.id, day)).then(onClose)}
      />
    </Sheet>
  );
}
