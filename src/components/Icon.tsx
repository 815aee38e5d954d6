import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { TINTS, useScale, type Ink, type Tone } from '@/theme/scale';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; ink?: Ink; size?: number; color?: string };

/** The app waits for this before it draws, so that no icon has to. */
export const ICON_FONT = Ionicons.font;

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, ink = 'plain', size, color }: Props): ReactElement {
  const scale = useScale();
  const look = {
    fontFamily: Ionicons.getFontFamily(),
    fontSize: size ?? scale.icon,
    color: color ?? scale.ink[ink],
  };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={look}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

export function IconTile({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  const size = useScale().large ? 'h-12 w-12' : 'h-10 w-10';
  return (
    <View className={`items-center justify-center rounded-field ${size} ${TINTS[tone]}`}>
      <Icon name={name} ink={tone} />
    </View>
  );
}
