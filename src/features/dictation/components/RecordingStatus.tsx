import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import type { Recorder } from '../recorder';

const BARS = [0.4, 0.7, 1, 0.7, 0.4];

function Timer(): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const since = Date.now();
    const tick = setInterval(() => setSeconds(Math.round((Date.now() - since) / 1000)), 1000);
    return () => clearInterval(tick);
  }, []);
  return (
    <Text role="timer" variant="title" style={{ fontVariant: ['tabular-nums'] }}>
      {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
    </Text>
  );
}

/** Shows that the phone hears, what is listening, and for how long. */
export function RecordingStatus({ state }: Pick<Recorder, 'state'>): ReactElement | null {
  const { t } = useTranslation();
  const { phase, level, onDevice } = useStore(state);
  if (phase === 'idle') return null;
  const tint = phase === 'listening' ? 'bg-brand' : 'bg-edge';
  return (
    <View className="flex-row items-center gap-3 px-1">
      <View aria-hidden className="h-10 flex-row items-center gap-1">
        {BARS.map((share, index) => (
          <View
            key={index}
            className={`w-1.5 rounded-full ${tint}`}
            style={{ height: 6 + share * (8 + 26 * level) }}
          />
        ))}
      </View>
      <View className="flex-1">
        <Text variant="strong">{t(`dictate.status.${phase}`)}</Text>
        <Text variant="detail" ink="quiet">
          {t(onDevice ? 'dictate.status.onDevice' : 'dictate.status.service')}
        </Text>
      </View>
      <Timer />
    </View>
  );
}
