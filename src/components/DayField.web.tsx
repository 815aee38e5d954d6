import type { ReactElement } from 'react';
import { useScale } from '@/theme/scale';
import type { DayFieldProps } from './DayField';
import { fieldSurface, Labelled } from './Labelled';

export function DayField({ value, onChange, autoFocus, ...text }: DayFieldProps): ReactElement {
  const scale = useScale();
  return (
    <Labelled {...text}>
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
