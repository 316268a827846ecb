import {createKeychain} from './createKeychain';

const mockCredentials = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getAllGenericPasswordServices: async () => [...mockCredentials.keys()],
  getGenericPassword: async ({service}) =>
    mockCredentials.get(service) ?? false,
  setGenericPassword: async (username, password, {service}) =>
    mockCredentials.set(service, {username, password}),
  resetGenericPassword: async ({service}) => mockCredentials.delete(service),
}));

function createMarkerStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
  };
}

beforeEach(() => mockCredentials.clear());

test('keeps a secret across a restart', async () => {
  const markerStorage = createMarkerStorage();
  await createKeychain(markerStorage).setSecret('token', 'abc');

  const keychain = createKeychain(markerStorage);

  expect(await keychain.getSecret('token')).toBe('abc');
});

test('removes the secrets of an earlier installation', async () => {
  await createKeychain(createMarkerStorage()).setSecret('token', 'abc');

  const keychain = createKeychain(createMarkerStorage());

  expect(await keychain.getSecret('token')).toBeNull();
});

test('keeps the secrets when the install marker cannot be read', async () => {
  await createKeychain(createMarkerStorage()).setSecret('token', 'abc');

  const keychain = createKeychain({
    getItem: () => Promise.reject(new Error('disk I/O error')),
  });

  await expect(keychain.getSecret('token')).rejects.toThrow('disk I/O error');
  expect(mockCredentials.has('token')).toBe(true);
});
