import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useScale } from '@/theme/scale';
import { ScreenFrame, usePullToRefresh, type FrameProps } from './ScreenFrame';

type Props = FrameProps & { children: ReactNode; scrollRef?: Ref<ScrollView> };

/** A screen whose content is a short stack of cards or fields. */
export function Screen({ children, scrollRef, ...frame }: Props): ReactElement {
  const { gap } = useScale();
  const refreshControl = usePullToRefresh();
  return (
    <ScreenFrame {...frame}>
      {(title) => (
        <ScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`grow p-4 ${gap}`}
        >
          {title}
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
