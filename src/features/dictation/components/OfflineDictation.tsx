import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { prepareOffline, type Preparation } from '@/device/offlineSpeech';
import { useFormat } from '@/locales/format';
import { useSpeechSetup } from '../queries';

/** Says whether dictation will work with no signal, and offers to make it so. */
export function OfflineDictation(): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { data, refetch } = useSpeechSetup();
  const [news, setNews] = useState<Exclude<Preparation, 'done'>>();
  if (!data) return null;

  const { readiness } = data;
  if (readiness === 'ready') return <Callout tone="good" text={t('dictate.offline.ready')} />;
  if (readiness === 'unsupported') {
    return <Callout tone="quiet" icon="cloud-outline" text={t('dictate.offline.unsupported')} />;
  }

  async function prepare(): Promise<void> {
    const outcome = await prepareOffline(language);
    setNews(outcome === 'done' ? undefined : outcome);
    await refetch();
  }

  return (
    <Callout
      tone="warn"
      icon="cloud-offline-outline"
      text={t(`dictate.offline.${news ?? readiness}`)}
    >
      <Button
        variant="outline"
        icon="download-outline"
        label={t('dictate.offline.prepare')}
        onPress={prepare}
      />
    </Callout>
  );
}
