import type { ReactElement } from 'react';
import { Text } from './Text';

/** The small label over a group of cards or rows. */
export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" ink="quiet" className="pt-2">
      {children}
    </Text>
  );
}
