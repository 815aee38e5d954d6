// Stand-ins for the native modules that every screen needs. A test adds those of its own feature.
import { phone } from './phone';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const mockPhone = phone;

jest.mock('expo-localization', () => ({ getLocales: () => [mockPhone.locale] }));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => {
    if (mockPhone.locked) throw new Error('The keychain is locked.');
    return mockPhone.keychain.get(key) ?? null;
  },
  setItemAsync: async (key: string, value: string) => void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockPhone.keychain.delete(key),
}));

jest.mock('expo-sqlite', () => {
  const { rm } = require('node:fs/promises');
  return {
    async openDatabaseAsync(name: string) {
      const { run, exec, close } = globalThis.outside.sqliteConnection(`${mockPhone.disk}/${name}`);
      const prepareAsync = async (sql: string) => ({
        async executeAsync(params: []) {
          const { rows, changes } = await run(sql, params);
          return { changes, getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      });
      return { prepareAsync, execAsync: exec, closeAsync: close };
    },
    deleteDatabaseAsync: (name: string) => rm(`${mockPhone.disk}/${name}`),
  };
});

// Nothing is laid out under jest, and FlashList draws no rows into no space.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height: number) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(740),
    measureFirstChildLayout: size(740),
    measureItemLayout: size(50),
  };
});

jest.mock('react-native-maps', () => require('./maps'));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-file-system', () => require('./files'));

jest.mock('expo-notifications', () => require('./notifications'));
