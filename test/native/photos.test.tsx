import { act, screen, waitFor } from '@testing-library/react-native';
import * as Picker from 'expo-image-picker';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { signOut } from '@/auth/session';
import { launchApp, phone, setSignal, tap, world } from './support/app';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// Here a picture is a file that holds its own size.
jest.mock('expo-image-manipulator', () => {
  const fs = require('node:fs');
  const context = (uri: string, frame: object) => ({
    resize: (to: object) => context(uri, to),
    renderAsync: async () => ({
      ...frame,
      async saveAsync({ format }: { format: string }) {
        fs.writeFileSync(`${uri.slice(7)}.${format}`, JSON.stringify(frame));
        return { uri: `${uri}.${format}` };
      },
      release() {},
    }),
    release() {},
  });
  const manipulate = (uri: string) => context(uri, JSON.parse(fs.readFileSync(uri.slice(7))));
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

const picker = jest.mocked(Picker);

function picked(width: number, height: number) {
  writeFileSync(`${phone.disk}/picked`, JSON.stringify({ width, height }));
  const uri = pathToFileURL(`${phone.disk}/picked`).href;
  return { canceled: false as const, assets: [{ uri, width: 0, height: 0 }] };
}

const cameraIs = (granted: boolean) =>
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as Picker.PermissionResponse);

function keptFiles(accountId: string) {
  const folder = `${phone.disk}/documents/photos/${accountId}`;
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names.map((name) => readFileSync(`${folder}/${name}`, 'latin1'));
}

test('with the camera denied the gallery still works, and a small photo is not enlarged', async () => {
  const { owner, farm } = await world.pair();
  await launchApp(`/farm/${farm.id}/photos`, owner);
  setSignal(false);
  cameraIs(false);
  picker.launchImageLibraryAsync.mockResolvedValue(picked(800, 600));

  await tap('Add photo');
  await tap('Camera');
  await screen.findByText(/You can still choose a photo from the gallery/);
  await tap('Gallery');
  await tap('Save');
  await screen.findByText('Queued');
  expect(keptFiles(owner.user.id)).toEqual(['{"width":800,"height":600}']);

  // It is unsent work, so signing out keeps it.
  await act(signOut);
  expect(keptFiles(owner.user.id)).toHaveLength(1);
});

test('a photo taken while Android ended the app is there when it starts again', async () => {
  const { owner, farm } = await world.pair();
  await launchApp(`/farm/${farm.id}/add-photo`, owner);
  cameraIs(true);
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await tap('Camera');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  setSignal(false);
  picker.getPendingResultAsync.mockResolvedValueOnce(picked(3000, 4000));
  await launchApp();
  await tap('Disease', 'checkbox');
  await tap('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());

  await launchApp(`/farm/${farm.id}/photos`);
  await screen.findByText('Disease');
  expect(keptFiles(owner.user.id)).toEqual(['{"width":1200,"height":1600}']);
});

test("a thumbnail is kept once seen, and erased with the account's data at sign-out", async () => {
  const { adviser, owner, farm } = await world.pair();
  await world.addPhoto(owner, farm.id);
  await launchApp(`/farm/${farm.id}/photos`, adviser);
  await waitFor(() => expect(keptFiles(adviser.user.id)).toEqual([expect.stringMatching(/^ÿØ/)]));

  await act(signOut);
  expect(keptFiles(adviser.user.id)).toEqual([]);
});
