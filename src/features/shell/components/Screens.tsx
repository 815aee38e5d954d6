import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A stack without the navigator's header: each screen draws its own, at its reader's scale. */
export function Screens(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
