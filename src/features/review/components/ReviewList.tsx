import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LongList, type LongListRef } from '@/components/LongList';
import { Text } from '@/components/Text';
import { SECTIONS, type Section } from '@/core/records/draft';
import { SECTION_LOOKS } from '@/features/dictation/sectionLooks';
import { TINTS } from '@/theme/scale';
import type { Row } from '../edits';
import type { Review } from '../useReview';
import { RowLine } from './RowLine';

/** A section's card is drawn in slices, so that hundreds of rows cost no more than a screenful. */
type Slice = { id: string; section: Section; row?: Row; closesCard: boolean };

export type ReviewListRef = { show(rowId: string): void; showTop(): void };

type Props = {
  /** Null until there is something sorted to show. */
  review: Review | null;
  header: ReactNode;
  footer: ReactNode;
  onOpen(rowId: string): void;
  ref: Ref<ReviewListRef>;
};

/** FlashList would fill the screen two rows at a time, with a layout for each pair. */
const SHORT_ROWS = { initialDrawBatchSize: 12 };

const slicesOf = (rows: Row[]): Slice[] =>
  SECTIONS.flatMap((section) => {
    const own = rows.filter((row) => row.section === section);
    return [undefined, ...own].map((row, index) => ({
      id: row?.id ?? section,
      section,
      row,
      closesCard: index === own.length,
    }));
  });

function SectionTitle({ slice, onAdd }: { slice: Slice; onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  const { section, closesCard: empty } = slice;
  const { icon, tone } = SECTION_LOOKS[section];
  return (
    <View className="flex-row items-center gap-2 pl-3">
      <View className={`h-8 w-8 items-center justify-center rounded-field ${TINTS[tone]}`}>
        <Icon name={icon} ink={tone} size={18} />
      </View>
      <Text role="heading" aria-level={2} variant="strong" className="flex-1">
        {t(`review.sections.${section}`)}
      </Text>
      {empty && (
        <Text variant="detail" ink="quiet">
          {t('review.none')}
        </Text>
      )}
      <IconButton icon="add" ink="brand" label={t(`review.add.${section}`)} onPress={onAdd} />
    </View>
  );
}

/** The four sections as stacked cards. */
export function ReviewList({ review, header, footer, onOpen, ref }: Props): ReactElement {
  const list = useRef<LongListRef<Slice>>(null);
  const slices = review ? slicesOf(review.rows) : [];

  useImperativeHandle(ref, () => ({
    showTop: () => list.current?.scrollToTop(),
    show(rowId) {
      const index = slices.findIndex(({ id }) => id === rowId);
      void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
    },
  }));

  function renderSlice({ item: slice }: { item: Slice }): ReactElement | null {
    const { row, section, closesCard } = slice;
    const top = row ? '' : 'rounded-t-tile';
    const bottom = closesCard ? 'mb-2 rounded-b-tile border-b' : '';
    return (
      review && (
        <View className={`overflow-hidden border-x border-t border-line bg-paper ${top} ${bottom}`}>
          {row ? (
            <RowLine row={row} review={review} onOpen={onOpen} />
          ) : (
            <SectionTitle slice={slice} onAdd={() => onOpen(review.add(section))} />
          )}
        </View>
      )
    );
  }

  return (
    <LongList
      ref={list}
      data={slices}
      getItemType={({ row }) => row?.section ?? 'title'}
      renderItem={renderSlice}
      overrideProps={SHORT_ROWS}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      ListHeaderComponent={<View className="gap-3 py-3">{header}</View>}
      ListFooterComponent={<View className="gap-2 pb-4 pt-1">{footer}</View>}
    />
  );
}
