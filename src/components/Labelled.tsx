import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export type FieldText = { label: string; hint?: string; error?: string };

/** A control under its label, with its error, or else its hint, beneath. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: FieldText & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="tag">{label}</Text>
      {children}
      {!!error && (
        <Text role="alert" variant="tag" ink="brand">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="detail" ink="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const fieldSurface = (error?: string): string =>
  `flex-row items-center rounded-field border bg-paper ${error ? 'border-brand' : 'border-edge'}`;
