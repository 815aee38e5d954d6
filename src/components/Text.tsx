import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useScale, type Ink, type Scale } from '@/theme/scale';

type Props = TextProps & { variant?: keyof Scale['text']; ink?: Ink };

export function Text({
  variant = 'body',
  ink = 'plain',
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  const scale = useScale();
  return (
    <NativeText
      className={`min-w-0 shrink ${scale.text[variant]} ${className}`}
      style={[{ color: scale.ink[ink] }, style]}
      {...rest}
    />
  );
}
