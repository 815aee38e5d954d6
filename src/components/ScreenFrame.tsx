import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScale } from '@/theme/scale';
import { Button } from './Button';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Toast } from './Toast';

/** What the app lends to every screen. The design system knows neither speech nor sync. */
export const ScreenExtras = createContext<{
  HelpButton?: ComponentType<{ explanation: string }>;
  refresh?: () => Promise<void>;
}>({});

export type FrameProps = {
  title: string;
  /** What the voice assistant says about the screen. */
  help: string;
  /** The first screen of a tab or a flow, which has nowhere to go back to. */
  root?: boolean;
  /** Stands over a root screen's title, and centres it. */
  emblem?: ReactNode;
  /** Icon buttons beside the title. */
  tools?: ReactNode;
  /** Buttons pinned to the bottom. */
  actions?: ReactNode;
};

export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const { refresh } = useContext(ScreenExtras);
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const pull = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={pull} />;
}

/**
 * The bars around a screen's scrolling body. Large type needs the whole height, so there the
 * title is handed to the body and scrolls away with it.
 */
export function ScreenFrame({
  title,
  help,
  root = false,
  emblem,
  tools,
  actions,
  children,
}: FrameProps & { children(scrollingTitle: ReactNode): ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { large } = useScale();
  const { HelpButton } = useContext(ScreenExtras);
  const insets = useSafeAreaInsets();

  const heading = (
    <Text
      role="heading"
      aria-level={1}
      variant={large || root ? 'title' : 'heading'}
      className={emblem ? 'text-center' : ''}
    >
      {title}
    </Text>
  );
  const toolRow = (
    <View className="ml-auto flex-row">
      {tools}
      {HelpButton && <HelpButton explanation={help} />}
    </View>
  );
  const back = large ? (
    <Button variant="plain" icon="arrow-back" label={t('common.back')} onPress={() => goBack()} />
  ) : (
    <IconButton icon="arrow-back" label={t('common.back')} onPress={() => goBack()} />
  );
  const rootTitle = emblem ? (
    <View className="items-center gap-3 pt-4">
      {emblem}
      {heading}
      <View className="absolute right-0 top-0">{toolRow}</View>
    </View>
  ) : (
    <View className="min-h-12 flex-row flex-wrap items-center">
      {heading}
      {toolRow}
    </View>
  );

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingBottom: root ? 0 : insets.bottom }}
    >
      {root && !large && <View className="pl-4 pr-2 pt-2">{rootTitle}</View>}
      {!root && (
        <View
          className={`flex-row items-center gap-1 border-b border-line bg-paper p-1 ${large ? 'flex-wrap' : ''}`}
        >
          {back}
          {!large && heading}
          {toolRow}
        </View>
      )}
      <View className="flex-1">{children(large && (root ? rootTitle : heading))}</View>
      <Toast />
      {!!actions && <View className="gap-2 border-t border-line bg-paper p-3">{actions}</View>}
    </View>
  );
}
