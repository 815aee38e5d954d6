import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { Share } from 'react-native';
import { api } from '@/auth/session';
import { useSessionState } from '@/auth/store';
import { speak } from '@/device/speaker';
import { writeVisit } from '@/test/support/visits';
import { fill, launchApp, phone, setSignal, tap, world } from './support/app';

jest.mock('@/device/speaker', () => ({ speak: jest.fn(async () => {}), stopSpeaking() {} }));

const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

const RUST = {
  scheduledFor: '2026-03-04',
  diagnosis: 'Leaf rust',
  recommendations: ['prune low branches'],
  buy: [
    [2.5, 'liter', 'fungicide'],
    [1, 'unit', 'sprayer'],
    [2, 'liter/ha', 'oil'],
  ],
  tasks: [{ title: 'Fumigate', dueDate: '2026-03-19', status: 'could_not', reason: 'Rain' }],
};

test('a visit is shared and read aloud as the same plain text', async () => {
  const { adviser, owner, farm } = await world.pair();
  const visit = await adviser.act((action) => writeVisit(action, farm, RUST));
  const message = `Visit to Hill Farm, March 4, 2026
Ana Ruiz

Diagnosis
• Leaf rust

Recommendations
• Prune low branches

Purchase list
• Fungicide: 2.5 liters
• Sprayer: 1 unit
• Oil: 2 liters per hectare

Tasks
• Fumigate: March 19, 2026. Couldn't. Rain`;
  await launchApp(`/visit/${visit.id}`, owner);
  await tap('Listen');
  await tap('Share');
  expect(speak).toHaveBeenLastCalledWith(message, 'en-US');
  expect(sheet).toHaveBeenLastCalledWith({ message });
  expect(await screen.findByText('Reason: Rain')).toBeOnTheScreen();
  expect(screen.getByText(/^This advice may be out of date/)).toBeOnTheScreen();

  sheet.mockClear();
  await launchApp(`/visit/${visit.id}`, adviser);
  await tap('Share this visit');
  expect(sheet).toHaveBeenLastCalledWith({ message });
});

test('the list is shared in Spanish, without old advice', async () => {
  phone.locale = { languageCode: 'es', regionCode: 'CO', languageTag: 'es-CO' };
  const { adviser, owner, farm } = await world.pair();
  await adviser.act(async (action) => {
    await writeVisit(action, farm, { buy: RUST.buy });
    await writeVisit(action, farm, { scheduledFor: '2025-01-01', buy: [[9, 'kg', 'urea']] });
  });
  await launchApp('/to-buy', owner);
  await tap('Compartir');
  expect(sheet).toHaveBeenLastCalledWith({
    message: `Lista de compras
• Fungicide: 2,5 litros
• Sprayer: 1 unidad
• Oil: 2 litros por hectárea

No incluye 1 producto de hace más de 60 días.`,
  });
});

test('an overdue task can be undone after a restart, and a half-typed reason is kept', async () => {
  const { adviser, owner, farm } = await world.pair();
  await adviser.act((action) =>
    action.create('task', { farmId: farm.id, title: 'Prune', dueDate: '2026-03-04' }),
  );
  await launchApp('/', owner);
  setSignal(false);
  await tap('Done: Prune');
  await screen.findByRole('button', { name: 'Undo: Prune' });
  await launchApp();
  await tap('Undo: Prune');

  await tap("Couldn't: Prune");
  await fill('Reason (optional)', 'Broken saw');
  await tap('No time', 'checkbox');
  await tap('Close');
  await tap("Couldn't: Prune");
  await screen.findByDisplayValue('Broken saw, No time');
  await tap('Save');
  expect(await screen.findByText('Reason: Broken saw, No time')).toBeOnTheScreen();
});

test('a Done that cannot be saved is taken back', async () => {
  const { adviser, owner, farm } = await world.pair();
  await adviser.act((action) =>
    action.create('task', { farmId: farm.id, title: 'Prune', dueDate: '2026-03-04' }),
  );
  await launchApp('/', owner);
  await screen.findByText('Prune');
  await sql`create trigger fullDisk before insert on pendingChange
    begin select raise(abort, 'full'); end`.execute(useSessionState.getState().logbook.db);
  await tap('Done: Prune');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Done: Prune' })).toBeOnTheScreen();
});

test('a farm joined just as the signal goes is there, and so is Settings before it', async () => {
  const adviser = await world.person('adviser');
  await launchApp('/', await world.person('owner'));
  await tap('Settings');
  await tap('Back');
  const cut = api.http.interceptors.response.use((answer) => {
    if (answer.config.url === '/farms/join') setSignal(false);
    return answer;
  });
  await fill("Adviser's code", adviser.user.inviteCode!);
  await fill('Farm name', 'Creek');
  await tap('Join');
  expect(await screen.findByRole('heading', { name: 'Creek' })).toBeOnTheScreen();
  expect(screen.getByText(/will arrive when there is signal/)).toBeOnTheScreen();
  api.http.interceptors.response.eject(cut);
});
