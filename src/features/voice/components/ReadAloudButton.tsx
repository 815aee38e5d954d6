import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { speak, stopSpeaking } from '@/device/speaker';
import { useFormat } from '@/locales/format';

type Props = {
  text: string;
  label: string;
  /** For a `ButtonRow`. It shows the label, so that it is not taken for the voice assistant's speaker. */
  worded?: boolean;
};

/** Speaks the text until it ends, is tapped again, or its screen is left. */
export function ReadAloudButton({ text, label, worded }: Props): ReactElement {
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

  const button = {
    icon: speaking ? 'stop-circle' : 'volume-high',
    label: speaking ? t('voice.stop') : label,
    onPress: speaking ? stopSpeaking : start,
  } as const;
  if (!worded) return <IconButton ink="brand" {...button} />;
  return <Button grow variant="outline" {...button} />;
}
