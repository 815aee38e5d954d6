import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { usePreferences } from '@/stores/preferences';
import { FLOOR, ownerScreens, READERS, setScene } from '@/test/support/ownerScreens';
import { launchApp, world } from './support/app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: () => Promise.reject(new Error('This phone has no dialer.')),
}));

const isControl = ({ type, props }: ReactTestInstance) =>
  type === 'TextInput' || (type === 'View' && !!props.onClick);

/** What is drawn for a node, down to any sheet that it opens. */
function partsOf(node: ReactTestInstance, intoSheets = true): ReactTestInstance[] {
  const isHidden = node.props['aria-hidden'] || node.props.accessibilityElementsHidden;
  if (isHidden || (node.type === 'Modal' && !intoSheets)) return [];
  const inside = node.children.flatMap((child) =>
    typeof child === 'string' ? [] : partsOf(child, intoSheets),
  );
  return typeof node.type === 'string' ? [node, ...inside] : inside;
}

const nameOf = (node: ReactTestInstance): string =>
  node.props['aria-label'] ??
  node.props.accessibilityLabel ??
  partsOf(node)
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'))
    .join(' ');

/** Judges by the styles that NativeWind gives a phone, which are not those of the web. */
function faultsOf(node: ReactTestInstance): string[] {
  const { type, props } = node;
  const {
    fontSize = 0,
    minHeight,
    height = minHeight ?? 0,
    minWidth,
    width = minWidth,
  } = StyleSheet.flatten(props.style) ?? {};
  const isField = type === 'TextInput';
  const actions = props.testID === 'card' ? partsOf(node, false).filter(isControl).length : 0;
  const faults = {
    [`is set at ${fontSize}`]: (type === 'Text' || isField) && fontSize < FLOOR.text,
    'is cut short': type === 'Text' && !!props.numberOfLines,
    [`is ${height} high`]: isControl(node) && !(height >= FLOOR.target),
    [`is ${width} wide`]: isControl(node) && !isField && !(width >= FLOOR.target),
    'has no role': isControl(node) && !isField && !(props.role ?? props.accessibilityRole),
    'has no label': isControl(node) && !nameOf(node),
    [`has ${actions} actions`]: actions > FLOOR.actionsPerCard,
  };
  return Object.keys(faults).flatMap((fault) =>
    faults[fault] ? `"${nameOf(node)}" ${fault}` : [],
  );
}

describe.each([
  ['en', en],
  ['es', es],
] as const)('in %s', (language, words) => {
  test.each(READERS)(
    'every screen of the %s is large and simple',
    async (reader) => {
      const { people, pathOf } = await setScene(world);
      usePreferences.setState({ language, voiceAssistant: true });
      await launchApp('/', people[reader]);
      const sees = (text: string) => screen.findAllByText(text, { exact: false });
      const faults: string[] = [];

      for (const each of ownerScreens(words).filter((each) => each.reader === reader)) {
        await launchApp(pathOf(each));
        await sees(each.shows);
        if (each.tap) {
          const [button] = await screen.findAllByRole('button', {
            name: new RegExp(`^${each.tap}`),
          });
          await act(async () => fireEvent.press(button));
          await sees(each.then!);
        }
        faults.push(
          ...partsOf(screen.UNSAFE_root)
            .flatMap(faultsOf)
            .map((fault) => `${each.route}: ${fault}`),
        );
      }
      expect(faults).toEqual([]);
    },
    240_000,
  );
});
