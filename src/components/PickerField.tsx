import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useScale } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { fieldSurface, Labelled, type FieldText } from './Labelled';
import { Text } from './Text';

type Props = FieldText & { value: string; icon?: IconName; onPress(): void };

/** Looks like a field, and opens a picker. */
export function PickerField({ value, icon, onPress, ...text }: Props): ReactElement {
  return (
    <Labelled {...text}>
      <Pressable
        role="button"
        aria-label={`${text.label}: ${value}`}
        onPress={onPress}
        className={`${fieldSurface(text.error)} justify-between gap-2 px-3 py-2 active:bg-quiet-tint ${useScale().target}`}
      >
        <Text>{value}</Text>
        <Icon name={icon ?? 'chevron-down'} ink="quiet" />
      </Pressable>
    </Labelled>
  );
}
