import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useScale } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useElapsed } from './useElapsed';

type FilledIcon = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

type Tab = { name: string; label: string; icon: FilledIcon };

type ButtonProps = { tab: Tab; selected: boolean; onOpen(name: string): void };

function TabButton({ tab: { name, label, icon }, selected, onOpen }: ButtonProps): ReactElement {
  const scale = useScale();
  const ink = selected ? 'brand' : 'quiet';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => onOpen(name)}
      className={`grow items-center justify-center py-1.5 active:bg-quiet-tint ${scale.target}`}
    >
      <Icon name={selected ? icon : `${icon}-outline`} ink={ink} size={scale.icon + 4} />
      {/* A bar cannot wrap, so its labels keep their size when text is enlarged. */}
      <Text
        variant="tag"
        ink={ink}
        allowFontScaling={false}
        style={scale.large ? { fontSize: 20, lineHeight: 26 } : { fontSize: 12, lineHeight: 16 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      className="border-t border-line bg-paper"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={tab.name === current}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

/** The other tabs are drawn while the first is being read, so that a tap finds them ready. */
const HEAD_START_MS = 1_000;

/** Bottom tabs, whose outline icons fill when active. Each name is a route in the same folder. */
export function TabScreens({ tabs }: { tabs: Tab[] }): ReactElement {
  const lazy = !useElapsed(HEAD_START_MS);
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy }}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
