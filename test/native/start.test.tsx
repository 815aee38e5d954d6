import { screen } from '@testing-library/react-native';
import { fill, launchApp, setSignal, tap, world } from './support/app';

test('a new adviser signs up, and the session opens again with no signal', async () => {
  await launchApp();
  await tap('Create account');
  await fill('Name', 'Ana Ruiz');
  await fill('Email', ' Ana@Example.com ');
  await fill('Password', 'correct horse');
  await tap(/Adviser/, 'radio');
  await tap('Create account');
  expect(await screen.findByRole('heading', { name: 'Route' })).toBeOnTheScreen();

  setSignal(false);
  await launchApp();
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Route' })).toHaveStyle({ fontSize: 24 });
});

test("an owner who follows a link to an adviser's screen gets their own first screen", async () => {
  const { owner } = await world.pair();
  await launchApp('/clients', owner);
  expect(await screen.findByRole('heading', { name: 'This Month' })).toHaveStyle({ fontSize: 28 });
});
