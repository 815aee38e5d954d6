import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Message = { text: string; undo?: () => unknown; failure?: boolean };

const SHOWN_MS = 8_000;

const useMessage = create<{ message: (Message & { until: number }) | null }>(() => ({
  message: null,
}));

export const hideToast = (): void => useMessage.setState({ message: null });

/** Shows a line at the foot of the screen. A failure stays until it is closed. */
export function showToast(message: Message): void {
  useMessage.setState({ message: { ...message, until: Date.now() + SHOWN_MS } });
  AccessibilityInfo.announceForAccessibility(message.text);
}

/** Takes room in the layout, so that it never covers a control. */
export function Toast({ failuresOnly = false }: { failuresOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  // Asked here, so that coming and going redraws only this and not the whole screen.
  const isFocused = useIsFocused();
  const message = useMessage((state) => (isFocused ? state.message : null));

  useEffect(() => {
    if (!message || message.failure) return;
    // Each screen has a Toast of its own, which must not start the count again.
    const timer = setTimeout(hideToast, message.until - Date.now());
    return () => clearTimeout(timer);
  }, [message]);

  if (!message || (failuresOnly && !message.failure)) return null;
  const { text, undo, failure } = message;
  return (
    <View className="m-2 flex-row items-center gap-2 rounded-tile bg-night py-1 pl-4 pr-1">
      <Text role={failure ? 'alert' : 'status'} ink="inverse" className="flex-1 py-2">
        {text}
      </Text>
      {undo ? (
        <Button
          label={t('common.undo')}
          variant="outline"
          onPress={() => {
            hideToast();
            return undo();
          }}
        />
      ) : (
        <IconButton icon="close" ink="inverse" label={t('common.close')} onPress={hideToast} />
      )}
    </View>
  );
}
