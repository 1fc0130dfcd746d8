import { getAllGenericPasswordServices, setGenericPassword } from 'react-native-keychain';

import { createSecureStorage } from '../../../src/services/native/secureStorage';
import { createMemoryStorage } from '../../support/fakes/storage';

const mockPasswords = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getAllGenericPasswordServices: jest.fn(async () => [...mockPasswords.keys()]),
  getGenericPassword: async ({ service }: { service: string }) =>
    mockPasswords.has(service) && { password: mockPasswords.get(service) },
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockPasswords.set(service, password),
  ),
  resetGenericPassword: async ({ service }: { service: string }) => mockPasswords.delete(service),
}));

beforeEach(() => mockPasswords.clear());

test('keeps a value across launches of the same install', async () => {
  const settingsStorage = createMemoryStorage();
  await createSecureStorage(settingsStorage).setItem('token', 'jwt');

  expect(await createSecureStorage(settingsStorage).getItem('token')).toBe('jwt');
});

test('deletes the entries of an earlier install', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('token', 'jwt');

  expect(await createSecureStorage(createMemoryStorage()).getItem('token')).toBeNull();
});

test('still deletes the entries of an earlier install after a failed attempt', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('token', 'jwt');
  const storage = createSecureStorage(createMemoryStorage());
  jest.mocked(getAllGenericPasswordServices).mockRejectedValueOnce(new Error('locked'));

  await expect(storage.getItem('token')).rejects.toThrow('locked');

  expect(await storage.getItem('token')).toBeNull();
});

test('removes one key and keeps the others', async () => {
  const storage = createSecureStorage(createMemoryStorage());
  await storage.setItem('token', 'jwt');
  await storage.setItem('verifier', 'pkce');

  await storage.removeItem('token');

  expect([await storage.getItem('token'), await storage.getItem('verifier')]).toEqual([
    null,
    'pkce',
  ]);
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(createSecureStorage(createMemoryStorage()).setItem('token', 'jwt')).rejects.toThrow(
    'refused',
  );
});
