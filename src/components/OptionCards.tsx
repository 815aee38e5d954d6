import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useScale } from '@/theme/scale';
import type { Choice } from './Chips';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

export type Option<Value> = Choice<Value> & { detail: string; badge?: string };

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  chosen: Value | undefined;
  onPress(value: NoInfer<Value>): void;
};

/** One choice among a few that each need a line of explanation. */
export function OptionCards<Value extends string>({
  label,
  options,
  chosen,
  onPress,
}: Props<Value>): ReactElement {
  const scale = useScale();
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map(({ value, label, detail, badge }) => {
        const checked = value === chosen;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={checked}
            onPress={() => onPress(value)}
            className={`flex-row items-center gap-3 rounded-tile border-2 bg-paper p-3 active:bg-quiet-tint ${scale.target} ${checked ? 'border-brand' : 'border-line'}`}
          >
            <Icon
              name={checked ? 'checkmark-circle' : 'ellipse-outline'}
              ink={checked ? 'brand' : 'quiet'}
              size={scale.icon + 6}
            />
            <View className="flex-1">
              <Text variant="strong">{label}</Text>
              <View className="flex-row flex-wrap items-center justify-between gap-1">
                <Text variant="detail" ink="quiet">
                  {detail}
                </Text>
                {!!badge && <Pill tone="good" icon="pricetag" label={badge} />}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
