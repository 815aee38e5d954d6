import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { speak, stopSpeaking } from '@/device/speaker';
import { useFormat } from '@/locales/format';

/** Speaks the text until it ends, is tapped again, or its screen is left. */
export function ReadAloudButton({ text, label }: { text: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const focused = useIsFocused();
  const [speaking, setSpeaking] = useState(false);

  const fallSilent = useEffectEvent(() => speaking && stopSpeaking());
  useEffect(() => () => void fallSilent(), [focused]);

  function start(): void {
    setSpeaking(true);
    void speak(text, locale).then(() => setSpeaking(false));
  }

  return (
    <IconButton
      icon={speaking ? 'stop-circle' : 'volume-high'}
      ink="brand"
      label={speaking ? t('voice.stop') : label}
      onPress={speaking ? stopSpeaking : start}
    />
  );
}
