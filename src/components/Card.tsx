import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useScale } from '@/theme/scale';
import { SHADOW } from '@/theme/tokens';

type Props = {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
};

const SURFACE = 'gap-3 rounded-tile border border-line bg-paper p-4';

export function Card({ children, onPress }: Props): ReactElement {
  const { target } = useScale();
  return onPress ? (
    <Pressable
      testID="card"
      role="button"
      onPress={onPress}
      style={SHADOW}
      className={`${SURFACE} ${target} active:bg-quiet-tint`}
    >
      {children}
    </Pressable>
  ) : (
    <View testID="card" style={SHADOW} className={SURFACE}>
      {children}
    </View>
  );
}
