import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useScale } from '@/theme/scale';
import { Icon } from './Icon';

/** Floats over a list, as a `ListScreen`'s `add`. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const scale = useScale();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full ${scale.fill.brand}`}
    >
      <Icon name="add" ink="inverse" size={32} />
    </Pressable>
  );
}
