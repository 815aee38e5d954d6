import { act, fireEvent, screen } from '@testing-library/react-native';
import { api, syncNow } from '@/auth/session';
import { DAY_MS } from '@/core/days';
import type { Person } from '@/test/support/world';
import { fill, launchApp, tap, world } from './support/app';

test('a second tap on Save, before the form has closed, adds nothing', async () => {
  const { adviser, farm } = await world.pair();
  await launchApp(`/plan-visit?farmId=${farm.id}`, adviser);
  const { onPress } = screen.UNSAFE_getAllByProps({ label: 'Save' })[0].props;
  await act(() => onPress().then(onPress).then(syncNow));
  expect(await (await adviser.db()).selectFrom('visit').select('id').execute()).toHaveLength(1);
});

async function fillInJoinFarm(owner?: Person) {
  const { user } = await world.person('adviser');
  await launchApp('/join-farm', owner ?? (await world.person('owner')));
  await fill(/code/i, user.inviteCode!);
  await fill('Farm name', 'El Roble');
}

test('the keyboard’s Go key and then the button send one request', async () => {
  await fillInJoinFarm();
  const post = jest.spyOn(api.http, 'post');
  fireEvent(screen.getByLabelText('Farm name'), 'submitEditing');
  await tap(/^Join/);
  await screen.findByRole('heading', { name: 'My Farm' });
  expect(post.mock.calls.filter(([path]) => path === '/farms/join')).toHaveLength(1);
});

test('after the trial, joining a farm opens Plans', async () => {
  world.server.clock.set(Date.now() - 8 * DAY_MS);
  const owner = await world.person('owner');
  world.server.clock.set(Date.now());
  await fillInJoinFarm(owner);
  await tap(/^Join/);
  await screen.findByRole('heading', { name: 'Plans' });
  expect(await (await owner.db()).selectFrom('farm').select('id').execute()).toEqual([]);
});
