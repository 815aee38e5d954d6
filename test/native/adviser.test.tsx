import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { toDay } from '@/core/days';
import { findPosition } from '@/device/position';
import { planVisit } from '@/features/visits/actions';
import { fill, launchApp, tap, world } from './support/app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...actual.default.expoConfig };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
}));

const allowLocation = (granted: boolean) =>
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted } as Location.LocationPermissionResponse);

test.each([true, false])(
  'the route’s map, in a build whose hasMapsKey is %s',
  async (hasMapsKey) => {
    Constants.expoConfig!.extra = { hasMapsKey };
    const { adviser, farm } = await world.pair();
    await adviser.act(async (action) => {
      await action.update('farm', farm.id, { lat: 4.8, lng: -75.7 });
      await planVisit(action, { farmId: farm.id, scheduledFor: toDay(new Date()) });
    });
    await launchApp('/route', adviser);
    await screen.findByLabelText('Map: Hill Farm');

    if (hasMapsKey || Platform.OS === 'ios') {
      expect(screen.getByTestId('marker').props.coordinate).toEqual({
        latitude: 4.8,
        longitude: -75.7,
      });
    } else {
      expect(screen.queryByTestId('street-map')).toBeNull();
      fireEvent(screen.getByTestId('pin-sketch'), 'layout', {
        nativeEvent: { layout: { width: 328 } },
      });
      expect(screen.getAllByTestId('pin')).toHaveLength(1);
    }
  },
);

test.each([0, 23])('a day picked at hour %d is the day of the visit', async (hour) => {
  const { adviser, farm } = await world.pair();
  await launchApp(`/plan-visit?farmId=${farm.id}`, adviser);
  await tap(/^Date: /);
  const picker = screen.UNSAFE_getByProps({ mode: 'date' });
  await act(async () => picker.props.onValueChange({}, new Date(2099, 2, 1, hour, 30)));
  await screen.findByText('Sun, Mar 1, 2099');
  await tap('Save');
  await waitFor(async () =>
    expect(await (await adviser.db()).selectFrom('visit').select('scheduledFor').execute()).toEqual(
      [{ scheduledFor: '2099-03-01' }],
    ),
  );
});

test('with location denied, the form says so and the farm is saved with no pin', async () => {
  allowLocation(false);
  await launchApp('/farm/new', await world.person('adviser'));
  await fill('Farm name', 'El Roble');
  await tap("I'm at the farm");
  await screen.findByText(/will be saved without a location/);
  await tap('Save');
  await screen.findByRole('heading', { name: 'El Roble' });
  expect(screen.getAllByText('Not set')).toHaveLength(3);
  expect(screen.queryByLabelText(/^Map/)).toBeNull();
});

test('a position that never comes is given up', async () => {
  allowLocation(true);
  jest.useFakeTimers();
  const found = findPosition();
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
  expect(await found).toBe('unavailable');
});
