import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AddButton } from './AddButton';
import { Heading } from './Heading';
import { Loaded, Spinner, type Reading } from './Loaded';
import { LongList } from './LongList';
import { ScreenFrame, usePullToRefresh, type FrameProps } from './ScreenFrame';

type Props<Item> = FrameProps & {
  query: Reading<readonly Item[]> & { loadMore?(): void };
  /** Cells are recycled, so keep a row's state outside it or key it by the item's id. */
  renderItem(item: Item): ReactElement;
  /** The heading that an item stands under. Items of one group must be adjacent. */
  groupOf?(item: Item): { id: string; title: string };
  header?: ReactNode;
  empty: ReactNode;
  add?: { label: string; onPress(): void };
  columns?: number;
};

type CellProps = { item: unknown; heading: string | null; renderItem(item: unknown): ReactElement };

const Cell = memo(function Cell({ item, heading, renderItem }: CellProps) {
  return (
    <View className="gap-2 px-1 pb-3">
      {heading !== null && <Heading>{heading}</Heading>}
      {renderItem(item)}
    </View>
  );
});

/** A screen that is one long list, with its loading, failed and empty states. */
export function ListScreen<Item extends { id: string }>({
  query,
  renderItem,
  groupOf,
  header,
  empty,
  add,
  columns = 1,
  ...frame
}: Props<Item>): ReactElement {
  const refreshControl = usePullToRefresh();
  const items = query.data ?? [];
  // A list drawn before its rows would be measured twice.
  const isWaiting = !query.data && !query.isError;

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const group = groupOf?.(item);
    const before = items[index - 1];
    const opensGroup = group && (!before || groupOf?.(before).id !== group.id);
    return <Cell item={item} heading={opensGroup ? group.title : null} renderItem={renderItem} />;
  }

  return (
    <ScreenFrame {...frame}>
      {(title) =>
        isWaiting ? (
          <Spinner />
        ) : (
          <>
            <LongList
              data={items}
              numColumns={columns}
              renderItem={renderCell}
              onEndReached={query.loadMore}
              refreshControl={refreshControl}
              contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: add ? 88 : 16 }}
              ListHeaderComponent={
                <View className="gap-3 px-1 py-3">
                  {title}
                  {header}
                </View>
              }
              ListEmptyComponent={
                <View className="px-1">
                  <Loaded query={query}>{() => empty}</Loaded>
                </View>
              }
            />
            {add && <AddButton {...add} />}
          </>
        )
      }
    </ScreenFrame>
  );
}
