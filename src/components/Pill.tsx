import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINTS, useScale, type Tone } from '@/theme/scale';
import { COLORS } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** How a status looks. Each kind of status has one table of these. */
export type PillLook = { tone: Tone; icon: IconName };

export function Pill({ tone, icon, label }: PillLook & { label: string }): ReactElement {
  const color = COLORS[tone].deep;
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-field px-2 py-1 ${TINTS[tone]}`}
    >
      <Icon name={icon} color={color} size={useScale().icon - 4} />
      <Text variant="tag" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
