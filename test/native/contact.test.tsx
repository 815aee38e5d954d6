import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { syncNow } from '@/auth/session';
import { DAY_MS } from '@/core/days';
import { PASSWORD } from '@/test/support/client';
import { inDays, writeVisit } from '@/test/support/visits';
import { fill, launchApp, setSignal, tap, world } from './support/app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const dialer = jest.mocked(openURL);
beforeEach(() => void dialer.mockReset().mockResolvedValue(true));

const opened = () => dialer.mock.calls.map(([link]) => link);
const sms = (number: string, text: string) =>
  `sms:${number}${{ ios: '&', android: '?' }[Platform.OS]}body=${encodeURIComponent(text)}`;

test('one tap calls or messages from the first screen, My Farm and a visit, with no signal', async () => {
  const { adviser, owner, farm } = await world.pair();
  const visit = await adviser.act((action) => writeVisit(action, farm, {}));
  await launchApp('/', owner);
  setSignal(false);
  for (const path of ['/', '/my-farm', `/visit/${visit.id}`]) {
    await launchApp(path);
    await tap('Call Ana Ruiz');
    await tap('Message Ana Ruiz');
    expect(opened()).toEqual(['tel:+12025550143', 'sms:+12025550143']);
    expect(screen.getByText('(202) 555-0143')).toBeOnTheScreen();
    expect(screen.queryByText(/Did nothing open|sent/i)).toBeNull();
    dialer.mockClear();
  }
  await tap('Call your adviser');
  expect(opened()).toEqual(['tel:+12025550143']);
});

test('Ask about this writes the owner, the farm and the matter', async () => {
  const { adviser, owner, farm } = await world.pair('Hill & Dale');
  const visit = await adviser.act((action) =>
    writeVisit(action, farm, {
      scheduledFor: '2026-03-04',
      diagnosis: 'Leaf rust',
      buy: [[2.5, 'liter', 'oil 5% #2?']],
    }),
  );
  await launchApp(`/visit/${visit.id}`, owner);
  await tap('Ask about this');
  await tap('Ask about this: Oil 5% #2?');
  const [aboutVisit, aboutPurchase] = opened();
  const hello = 'Hello Ana Ruiz, this is Tom Hale from Hill & Dale.';
  expect(aboutVisit).toBe(
    sms('+12025550143', `${hello} I have a question about the visit of March 4, 2026 (Leaf rust).`),
  );
  const body =
    'Hello%20Ana%20Ruiz%2C%20this%20is%20Tom%20Hale%20from%20Hill%20%26%20Dale.%20I%20have%20a%20question%20about%20this%20purchase%3A%20Oil%205%25%20%232%3F%3A%202.5%20liters.';
  expect(aboutPurchase).toBe(
    { ios: `sms:+12025550143&body=${body}`, android: `sms:+12025550143?body=${body}` }[Platform.OS],
  );
});

test("with several advisers, each matter goes to its own farm's", async () => {
  const { adviser, owner, farm } = await world.pair();
  const vet = await world.person('adviser', { name: 'Luis Vega', phone: '+573001234567' });
  const ranch = await world.server.join(owner, vet, 'Ranch');
  await adviser.act((action) => writeVisit(action, farm, { buy: [[1, 'bag', 'Salt']] }));
  await vet.act((action) =>
    writeVisit(action, ranch, {
      buy: [[2, 'bag', 'Salt']],
      tasks: [{ title: 'Vaccinate', dueDate: '2026-03-04' }],
    }),
  );
  const hello = 'Hello Luis Vega, this is Tom Hale from Ranch.';
  await launchApp('/', owner);

  await tap("Couldn't: Vaccinate");
  await fill('Reason (optional)', 'No vaccine');
  await tap('Save');
  await tap('Send: Vaccinate');

  await tap('To buy', 'tab');
  await tap('Ask about this: Salt');
  await tap('Luis Vega (Ranch)');
  await tap('Close');

  await tap('My Farm', 'tab');
  await tap('Call Ana Ruiz');
  await tap('Farm: Hill Farm');
  await tap(/^Ranch/);
  await tap('Call Luis Vega');
  expect(screen.getByText('+57 300 1234567')).toBeOnTheScreen();
  expect(opened()).toEqual([
    sms('+573001234567', `${hello} I couldn't do this task: Vaccinate (Mar 4). Reason: No vaccine`),
    sms('+573001234567', `${hello} I have a question about this purchase: Salt: 2 bags.`),
    'tel:+12025550143',
    'tel:+573001234567',
  ]);
});

test('a number typed any usual way reaches the owner at the next sync, and a wrong one is caught', async () => {
  const adviser = await world.person('adviser', { name: 'Ana Ruiz' });
  const owner = await world.person('owner');
  await world.server.join(owner, adviser);
  await launchApp('/', owner);
  expect(await screen.findByText(/^No phone number yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();

  await launchApp('/profile', adviser);
  await fill(/^Phone/, '555 01');
  await tap('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^Phone/);
  await fill(/^Phone/, '00 57 (300) 123-4567');
  await tap('Save');
  await screen.findByRole('heading', { name: 'Route' });
  await act(syncNow);

  await launchApp('/', owner);
  await tap('Call Ana Ruiz');
  expect(opened()).toEqual(['tel:+573001234567']);
});

test('with no dialer the number shows large and can be copied', async () => {
  dialer.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await launchApp('/', (await world.pair()).owner);
  await tap('Call Ana Ruiz');
  await tap('Copy the number');
  expect(screen.getAllByText('(202) 555-0143').at(-1)).toHaveStyle({ fontSize: 40 });
  expect(setStringAsync).toHaveBeenCalledWith('+12025550143');
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
});

test('after the trial Call still works, and Done opens Plans', async () => {
  const { adviser, owner, farm } = await world.pair();
  await adviser.act((action) =>
    action.create('task', { farmId: farm.id, title: 'Prune', dueDate: inDays(0) }),
  );
  world.server.clock.advance(8 * DAY_MS);
  await launchApp('/', owner);
  await tap('Call Ana Ruiz');
  expect(opened()).toEqual(['tel:+12025550143']);
  await tap('Done: Prune');
  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('an adviser who deleted their account is shown as gone', async () => {
  const { adviser, owner } = await world.pair();
  await world.server.call('POST', '/me/delete', adviser, { password: PASSWORD });
  await launchApp('/', owner);
  expect(await screen.findByText(/^This account was closed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('the adviser answers for a client who closed their account, and adds a number', async () => {
  const { adviser, owner, farm } = await world.pair();
  const task = await adviser.act((action) =>
    action.create('task', { farmId: farm.id, title: 'Prune', dueDate: inDays(1) }),
  );
  await world.server.call('POST', '/me/delete', owner, { password: PASSWORD });
  await launchApp(`/task/${task.id}`, adviser);
  await tap('Done');
  expect(await screen.findByRole('button', { name: /Undo/ })).toBeOnTheScreen();

  await launchApp(`/farm/${farm.id}`);
  await tap('Add a number');
  await fill('Contact name', 'Eva');
  await fill('Contact phone', '+57 300 123 4567');
  await tap('Save');
  await tap('Call Eva');
  expect(opened()).toEqual(['tel:+573001234567']);
});

test('the adviser has the same two buttons for a client, with an account or without', async () => {
  const { adviser, farm } = await world.pair();
  const own = await adviser.act((action) =>
    action.create('farm', {
      adviserId: adviser.user.id,
      name: 'Creek',
      contactName: 'Eva',
      contactPhone: '+573001234567',
      createdAt: action.now,
    }),
  );
  await launchApp(`/farm/${farm.id}`, adviser);
  await tap('Call Tom Hale');
  await launchApp(`/farm/${own.id}`);
  await tap('Message Eva');
  expect(opened()).toEqual(['tel:+12025550178', 'sms:+573001234567']);
});
