import { Directory, Paths } from 'expo-file-system';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

function deleteAppFiles() {
  new Directory(Paths.document).list().forEach((entry) => entry.delete());
}

it('returns an item that this installation stored', async () => {
  await secureStore.setItem('credentials', 'token');

  expect(await secureStore.getItem('credentials')).toBe('token');
});

it('ignores an item that outlived an uninstall', async () => {
  await secureStore.setItem('credentials', 'token');

  deleteAppFiles();

  expect(await secureStore.getItem('credentials')).toBeNull();
});
