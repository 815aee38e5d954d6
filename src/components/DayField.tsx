import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { toDate, toDay, type Day } from '@/core/days';
import { useFormat } from '@/locales/format';
import { COLORS } from '@/theme/tokens';
import type { FieldText } from './Labelled';
import { PickerField } from './PickerField';

export type DayFieldProps = FieldText & {
  value: Day;
  onChange(day: Day): void;
  autoFocus?: boolean;
};

export function DayField({
  value,
  onChange,
  autoFocus = false,
  ...text
}: DayFieldProps): ReactElement {
  const format = useFormat();
  const [open, setOpen] = useState(autoFocus);
  return (
    <>
      <PickerField
        {...text}
        value={format.day(value, 'full')}
        icon="calendar-outline"
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={toDate(value)}
          locale={format.locale}
          accentColor={COLORS.brand.DEFAULT}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            // iOS reports each turn of the month wheel too, so its calendar stays open.
            setOpen(Platform.OS === 'ios');
            onChange(toDay(date));
          }}
        />
      )}
    </>
  );
}
