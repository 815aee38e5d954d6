import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { icon: IconName; title: string; text?: string; children?: ReactNode };

/** Stands where there is nothing to show. Its children are the buttons for the next step. */
export function Blank({ icon, title, text, children }: Props): ReactElement {
  return (
    <View className="gap-3 py-6">
      <View className="h-20 w-20 items-center justify-center self-center rounded-full bg-quiet-tint">
        <Icon name={icon} ink="quiet" size={40} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {!!text && (
        <Text ink="quiet" className="text-center">
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}
