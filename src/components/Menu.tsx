import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useScale, type Tone } from '@/theme/scale';
import { SHADOW } from '@/theme/tokens';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { usePress, type PressHandler } from './usePress';

/** Rows in one white group, ruled apart. */
export function Menu({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={SHADOW} className="overflow-hidden rounded-group border border-line bg-paper">
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} className={index ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** Only the look of a switch. The whole row is the control, because a real one is too small. */
function Knob({ on }: { on: boolean }): ReactElement {
  return (
    <View className={`w-14 rounded-full p-1 ${on ? 'items-end bg-good' : 'items-start bg-edge'}`}>
      <View className="h-6 w-6 rounded-full bg-paper" />
    </View>
  );
}

type ItemProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  onPress: PressHandler;
  /** Makes the row a switch. */
  checked?: boolean;
};

export function MenuItem({
  icon,
  tone = 'quiet',
  title,
  detail,
  onPress,
  checked,
}: ItemProps): ReactElement {
  const scale = useScale();
  const { press } = usePress(onPress);
  const { fontScale } = useWindowDimensions();
  const isSwitch = checked !== undefined;
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      onPress={press}
      className={`flex-row flex-wrap items-center gap-3 p-3 active:bg-quiet-tint ${scale.target}`}
    >
      <IconTile name={icon} tone={tone} />
      {/* Enlarged text moves under the tile. A rem grows with it only in a browser. */}
      <View
        className="shrink grow basis-[10rem] flex-row items-center gap-3"
        style={fontScale > 1 && { flexBasis: 160 * fontScale }}
      >
        <View className="flex-1">
          <Text variant={scale.large ? 'tag' : 'strong'}>{title}</Text>
          {!!detail && (
            <Text variant="detail" ink="quiet">
              {detail}
            </Text>
          )}
        </View>
        {isSwitch ? <Knob on={checked} /> : <Icon name="chevron-forward" ink="quiet" />}
      </View>
    </Pressable>
  );
}
