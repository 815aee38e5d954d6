import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TINTS, type Tone } from '@/theme/scale';
import { COLORS } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  brand: 'alert-circle',
  warn: 'warning',
  good: 'checkmark-circle',
  info: 'information-circle',
  quiet: 'information-circle',
};

type Props = { tone: Tone; text: string; icon?: IconName; children?: ReactNode };

/** A tinted message, with its buttons as children. The brand tone is for errors. */
export function Callout({ tone, text, icon = ICONS[tone], children }: Props): ReactElement {
  const color = COLORS[tone].deep;
  return (
    <View className={`gap-3 rounded-tile p-3 ${TINTS[tone]}`}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={color} />
        <Text role={tone === 'brand' ? 'alert' : undefined} variant="detail" style={{ color }}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
