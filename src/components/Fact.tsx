import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { icon: IconName; text: string; label?: string };

/** One line of a card: an icon and a value, under its label if it has one. */
export function Fact({ icon, text, label }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} ink="quiet" />
      <View className="flex-1">
        <Text variant="detail" ink="quiet">
          {label ?? text}
        </Text>
        {label !== undefined && <Text variant="strong">{text}</Text>}
      </View>
    </View>
  );
}
