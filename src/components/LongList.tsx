import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';

export type LongListRef<Item> = FlashListRef<Item>;

type Props<Item> = FlashListProps<Item> & { ref?: Ref<LongListRef<Item>> };

/** How far beyond the screen rows are kept ready, in points. */
const AHEAD = 250;

// FlashList would otherwise hold its place and hide a new first row.
const FROM_THE_TOP = { disabled: true };

const idOf = ({ id }: { id: string }): string => id;

/** A recycling list. Its first paint does not wait for the rows that are out of sight. */
export function LongList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const [painted, setPainted] = useState(false);
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      drawDistance={painted ? AHEAD : 0}
      onLoad={() => setPainted(true)}
      {...props}
    />
  );
}
