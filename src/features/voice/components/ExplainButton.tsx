import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/stores/preferences';
import { ReadAloudButton } from './ReadAloudButton';

/** The voice assistant: while it is on, every screen has this button. */
export function ExplainButton({ explanation }: { explanation: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOn = usePreferences((preferences) => preferences.voiceAssistant);
  return isOn ? <ReadAloudButton text={explanation} label={t('voice.explain')} /> : null;
}
