import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { api, syncNow } from '@/auth/session';
import { useSessionState, type Session } from '@/auth/store';
import { DAY_MS, toDay } from '@/core/days';
import { addTask } from '@/features/tasks/actions';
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

test('an answer that comes late does not close the screen that was opened meanwhile', async () => {
  await launchApp('/settings', await world.person('adviser'));
  await tap(/Change password/);
  await fill('Current password', 'correct horse');
  await fill('New password', 'battery staple');
  let answer = () => {};
  jest.spyOn(api.http, 'post').mockReturnValueOnce(new Promise<void>((done) => (answer = done)));
  await tap('Change password');
  await tap('Back');
  await tap(/Plans/);
  await act(async () => answer());
  expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

describe('a form in a sheet', () => {
  async function openReason() {
    const { adviser, owner, farm } = await world.pair();
    const task = { farmId: farm.id, title: 'Prune', dueDate: toDay(new Date()) };
    await adviser.act((action) => addTask(action, task));
    await launchApp('/month', owner);
    await tap("Couldn't: Prune");
    return (useSessionState.getState() as Session).logbook;
  }

  test('shows a failed save in the sheet, which covers the screen', async () => {
    jest.spyOn(await openReason(), 'act').mockRejectedValue(new Error('The disk is full'));
    await tap('Save');
    expect(within(screen.UNSAFE_getByType(Modal)).getByText(/^Not saved/)).toBeVisible();
  });

  test('makes way for Plans when the trial ends under it', async () => {
    jest.spyOn(await openReason(), 'now').mockReturnValue(Date.now() + 8 * DAY_MS);
    await tap('Save');
    await screen.findByRole('heading', { name: 'Plans' });
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });
});
