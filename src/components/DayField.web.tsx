import type { ReactElement } from 'react';
import { day } from '@/core/records/fields';
import { useFormat } from '@/locales/format';
import { useScale } from '@/theme/scale';
import type { DayFieldProps } from './DayField';
import { fieldSurface, Labelled } from './Labelled';

export function DayField({ value, onChange, autoFocus, ...text }: DayFieldProps): ReactElement {
  const scale = useScale();
  const format = useFormat();
  // The browser orders the digits by its own language, so 01/06 could be January or June.
  const spelled = day.safeParse(value).success ? format.day(value, 'spelled') : undefined;
  return (
    <Labelled {...text} hint={text.hint ?? spelled}>
      <input
        type="date"
        autoFocus={autoFocus}
        aria-label={text.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`${fieldSurface(text.error)} w-full px-3 text-night ${scale.text.body} ${scale.target}`}
      />
    </Labelled>
  );
}
