import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useIfStillHere } from '@/hooks/useIfStillHere';
import { useFormat } from '@/locales/format';
import { reviewHref } from '../useOpenDictation';
import { useRecording } from '../useRecording';
import { CueGuide, CueWords } from './CueGuide';
import { DiscardButton } from './DiscardButton';
import { OfflineDictation } from './OfflineDictation';
import { RecordButton } from './RecordButton';
import { RecordingStatus } from './RecordingStatus';
import { Transcript } from './Transcript';
import { TroubleNote } from './TroubleNote';
import { VisitDay, VisitHeading } from './VisitHeading';
import type { VisitProps } from './WithNotes';

/** Several screenfuls. The whole hour would be redrawn at every word. */
const LIVE_PARTS = 40;

export function DictateScreen({ subject, notes }: VisitProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const ifStillHere = useIfStillHere();
  const scroller = useRef<ScrollView>(null);
  const { words, saving } = notes;

  function openReview(typing = false): void {
    const visit = { id: subject.id, farmId: subject.farm.id, day: notes.day };
    ifStillHere(() => router.replace(reviewHref(visit, typing)));
  }
  const finish = (): Promise<void> => notes.save(openReview);

  const { state, active, trouble, start, stop } = useRecording(notes, finish);
  const resting = !active && !saving;

  const asked = useLocalSearchParams<{ start?: string }>().start;
  const startUnasked = useEffectEvent(() => {
    // A reload must not switch the microphone on again.
    router.setParams({ start: undefined });
    void start();
  });
  useEffect(() => void (asked && startUnasked()), [asked]);

  const idleLabel = t(words ? 'dictate.resume' : 'dictate.record');
  const actions = (
    <>
      {resting && (
        <ButtonRow>
          <Button
            grow
            variant="outline"
            icon="create-outline"
            label={t('dictate.type')}
            onPress={() => openReview(true)}
          />
          {!!(words || subject.visit?.transcript) && (
            <Button
              grow
              variant="outline"
              icon="reader-outline"
              label={t('dictate.review')}
              onPress={() => (words.trim() ? finish() : openReview())}
            />
          )}
        </ButtonRow>
      )}
      {active && <RecordingStatus state={state} />}
      <RecordButton
        label={saving ? t('dictate.status.stopping') : active ? t('dictate.stop') : idleLabel}
        recording={!resting}
        busy={saving}
        words={words}
        onPress={active ? stop : start}
      />
    </>
  );

  return (
    <ScreenFrame title={t('dictate.title')} help={t('dictate.help')} actions={actions}>
      {() => (
        <>
          <View className="px-4 pb-2 pt-3">
            <VisitHeading subject={subject} notes={notes} />
          </View>
          <ScrollView
            ref={scroller}
            tabIndex={0}
            onContentSizeChange={() => words && scroller.current?.scrollToEnd()}
            contentContainerClassName="gap-3 px-4 pb-3 pt-1"
          >
            <VisitDay subject={subject} notes={notes} />
            {!!words && (
              <Transcript
                words={words}
                language={language}
                limit={active || saving ? LIVE_PARTS : undefined}
              />
            )}
            {resting && trouble && <TroubleNote trouble={trouble} />}
            {resting && !trouble && !!words && <Callout tone="info" text={t('dictate.kept')} />}
            {resting && !words && trouble !== 'absent' && <OfflineDictation />}
            {words ? active && <CueWords /> : <CueGuide />}
            {resting && !!words && (
              <DiscardButton what="dictate.discard" onDiscard={notes.discard} />
            )}
          </ScrollView>
        </>
      )}
    </ScreenFrame>
  );
}
