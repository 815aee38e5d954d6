import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useScale, type Ink } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePress, type PressHandler } from './usePress';

const INKS = {
  brand: 'inverse',
  good: 'inverse',
  outline: 'plain',
  plain: 'brand',
  danger: 'danger',
} satisfies Record<string, Ink>;

const SURFACES = {
  outline: 'border border-edge bg-paper active:bg-quiet-tint',
  plain: 'active:bg-brand-tint',
  danger: 'border border-brand bg-brand-tint active:bg-paper',
};

type Props = {
  label: string;
  /** A promise keeps the button busy until it settles. */
  onPress: PressHandler;
  variant?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  /** For a screen reader, where the label alone is ambiguous. It should contain the label. */
  spokenLabel?: string;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'brand',
  icon,
  disabled = false,
  spokenLabel = label,
  grow = false,
}: Props): ReactElement {
  const scale = useScale();
  const { busy, press } = usePress(onPress);
  const ink = INKS[variant];
  const surface = { ...SURFACES, ...scale.fill }[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-tile px-3 py-2 ${scale.target} ${surface} ${grow ? 'grow' : ''} ${disabled ? 'opacity-50' : ''}`}
    >
      {busy && <ActivityIndicator aria-hidden color={scale.ink[ink]} size={scale.icon} />}
      {!busy && icon && <Icon name={icon} ink={ink} />}
      <Text variant={scale.large ? 'tag' : 'strong'} ink={ink} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side. They stack when their words no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
