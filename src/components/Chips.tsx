import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useScale } from '@/theme/scale';
import { Icon } from './Icon';
import { Text } from './Text';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  /** An array lets several be chosen at once. */
  chosen: Value | readonly Value[];
  onPress(value: NoInfer<Value>): void;
};

export function Chips<Value extends string | null>({
  label,
  choices,
  chosen,
  onPress,
}: Props<Value>): ReactElement {
  const scale = useScale();
  const several = Array.isArray(chosen);
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {choices.map((choice) => {
        const checked = several ? chosen.includes(choice.value) : chosen === choice.value;
        return (
          <Pressable
            key={choice.value}
            role={several ? 'checkbox' : 'radio'}
            aria-label={choice.label}
            aria-checked={checked}
            onPress={() => onPress(choice.value)}
            className={`max-w-full flex-row items-center justify-center gap-1 rounded-field border px-3 py-1 ${scale.target} ${checked ? `border-transparent ${scale.fill.brand}` : 'border-edge bg-paper active:bg-quiet-tint'}`}
          >
            {checked && <Icon name="checkmark" ink="inverse" size={scale.icon - 4} />}
            <Text variant="tag" ink={checked ? 'inverse' : 'plain'}>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
