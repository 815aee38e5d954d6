import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Text } from '@/components/Text';
import { isUntouched, sortNow } from '@/features/dictation/actions';
import { VisitDay, VisitHeading } from '@/features/dictation/components/VisitHeading';
import type { VisitProps } from '@/features/dictation/components/WithNotes';
import { dictateHref } from '@/features/dictation/useOpenDictation';
import { useGate } from '@/features/saving/useGate';
import { useWrite } from '@/features/saving/useWrite';
import type { Review } from '../useReview';
import { ConfirmButton } from './ConfirmButton';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList, type ReviewListRef } from './ReviewList';
import { RowEditor } from './RowEditor';
import { TypedNotes } from './TypedNotes';
import { Unsorted } from './Unsorted';

type Props = VisitProps & { review: Review | null };

export function ReviewScreen({ subject, notes, review }: Props): ReactElement {
  const { t } = useTranslation();
  const mayWrite = useGate();
  const write = useWrite();
  const list = useRef<ReviewListRef>(null);
  const [openId, setOpenId] = useState<string>();
  const [askedToType, setAskedToType] = useState(!!useLocalSearchParams().typing);

  const visit = review?.visit ?? subject.visit;
  const begun = !!visit && !isUntouched(visit);
  const unsorted = visit?.structuring === 'pending' || visit?.structuring === 'failed';
  const sorted = visit?.draft || visit?.status === 'done' ? review : null;
  // Words left from a broken-off dictation come up here too, so that Confirm cannot miss them.
  const typing = askedToType || !begun || !!notes.words;
  const openRow = review?.rows.find(({ id }) => id === openId);

  function typeMore(): void {
    setAskedToType(true);
    list.current?.showTop();
  }

  function dictateMore(): void {
    const href = dictateHref({ id: subject.id, farmId: subject.farm.id, day: notes.day }, true);
    if (mayWrite()) router.replace(href);
  }

  const guesses = sorted?.rows.filter(({ doubts }) => doubts.length > 0).length ?? 0;
  const header = (
    <>
      <View>
        <VisitHeading subject={subject} notes={notes} />
        {sorted && (
          <Text variant="detail" ink={guesses ? 'warn' : 'quiet'}>
            {guesses ? t('review.guesses', { count: guesses }) : t('review.tapToEdit')}
          </Text>
        )}
      </View>
      <VisitDay subject={subject} notes={notes} />
      {visit?.status === 'done' && <Callout tone="info" text={t('review.correcting')} />}
      {typing && <TypedNotes notes={notes} autoFocus={askedToType} />}
      {visit && unsorted && !notes.saving && <Unsorted visit={visit} />}
    </>
  );

  function mainButton(): ReactElement | null {
    if (typing && (notes.words.trim() || !begun)) {
      return (
        <Button
          grow
          label={t('dictate.typed.save')}
          disabled={notes.words.length > notes.room || !notes.words.trim()}
          onPress={() => notes.save(() => setAskedToType(false))}
        />
      );
    }
    if (unsorted) {
      const sort = (): Promise<void> => write((action) => sortNow(action, subject.id));
      return <Button grow key="sort" label={t('review.sortNow')} onPress={sort} />;
    }
    return review && <ConfirmButton review={review} onInvalid={(id) => list.current?.show(id)} />;
  }

  const actions = (
    <ButtonRow>
      <Button
        grow
        variant="outline"
        icon="mic-outline"
        label={t(begun ? 'review.dictateMore' : 'dictate.title')}
        disabled={notes.saving}
        onPress={dictateMore}
      />
      {mainButton()}
    </ButtonRow>
  );

  return (
    <ScreenFrame title={t('review.title')} help={t('review.help')} actions={actions}>
      {() => (
        <>
          <ReviewList
            ref={list}
            review={sorted}
            header={header}
            footer={sorted && <ReviewFooter review={sorted} onType={typeMore} />}
            onOpen={setOpenId}
          />
          {review && openRow && (
            <RowEditor row={openRow} review={review} onClose={() => setOpenId(undefined)} />
          )}
        </>
      )}
    </ScreenFrame>
  );
}
