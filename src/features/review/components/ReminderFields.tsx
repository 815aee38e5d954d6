import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import { DayField } from '@/components/DayField';
import { Labelled } from '@/components/Labelled';
import { TextField } from '@/components/TextField';
import { plusDays, plusMonths, type Day } from '@/core/days';
import { repeatChoices } from '@/features/tasks/repeats';
import type { FieldsProps } from './fieldProps';

type Props = FieldsProps<'reminders'> & { visitDay: Day };

export function ReminderFields({ row, long, about, change, visitDay }: Props): ReactElement {
  const { t } = useTranslation();
  const { autoFocus, ...repeat } = about('recurrence');
  const usualDays = [
    ...[7, 15].map((count) => ({
      value: plusDays(visitDay, count),
      label: t('review.inDays', { count }),
    })),
    { value: plusMonths(visitDay, 1), label: t('review.inAMonth') },
  ];
  return (
    <>
      <TextField
        {...about('title')}
        multiline={long}
        value={row.title}
        onChangeText={(title) => change({ title })}
      />
      <DayField
        {...about('dueDate')}
        value={row.dueDate}
        onChange={(dueDate) => change({ dueDate })}
      />
      <Chips
        label={t('review.afterVisit')}
        choices={usualDays}
        chosen={row.dueDate}
        onPress={(dueDate) => change({ dueDate })}
      />
      <Labelled {...repeat}>
        <Chips
          label={repeat.label}
          choices={repeatChoices(t)}
          chosen={row.recurrence}
          onPress={(recurrence) => change({ recurrence })}
        />
      </Labelled>
    </>
  );
}
