import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useScale, type Ink } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { usePress, type PressHandler } from './usePress';

type Props = { icon: IconName; label: string; onPress: PressHandler; ink?: Ink };

export function IconButton({ icon, label, onPress, ink }: Props): ReactElement {
  const scale = useScale();
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      className={`items-center justify-center rounded-full active:bg-line ${scale.target}`}
    >
      <Icon name={icon} ink={ink} size={scale.icon + 4} />
    </Pressable>
  );
}
