import type { ReactElement } from 'react';
import { Loaded, type Reading } from './Loaded';
import { Screen } from './Screen';
import type { FrameProps } from './ScreenFrame';

type Props<Data> = Pick<FrameProps, 'title' | 'help'> & {
  query: Reading<Data>;
  children(data: NonNullable<Data>): ReactElement;
};

/** For a screen that cannot be drawn without its record. Until then it shows an empty frame. */
export function RecordScreen<Data>({ query, children, ...frame }: Props<Data>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <Screen {...frame}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
