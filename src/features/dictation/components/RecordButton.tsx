import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { COLORS } from '@/theme/tokens';

type Props = { label: string; recording: boolean; busy: boolean; words: string; onPress(): void };

/** A glove bounces. A touch this soon after the last, with no word between, is not meant. */
const BOUNCE_MS = 350;

/** Starts and stops. It spans the screen, so that a gloved thumb finds it without looking. */
export function RecordButton({ label, recording, busy, words, onPress }: Props): ReactElement {
  const last = useRef({ at: 0, words });

  function press(): void {
    const soon = Math.abs(Date.now() - last.current.at) < BOUNCE_MS;
    if (soon && words === last.current.words) return;
    last.current = { at: Date.now(), words };
    onPress();
  }

  const surface = recording ? 'bg-night active:bg-quiet-deep' : 'bg-brand active:bg-brand-pressed';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={busy}
      onPress={press}
      className={`min-h-28 items-center justify-center gap-1 rounded-sheet p-3 ${surface}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={44} color={COLORS.paper} />
      ) : (
        <Icon name={recording ? 'stop' : 'mic'} ink="inverse" size={44} />
      )}
      <Text variant="heading" ink="inverse" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
