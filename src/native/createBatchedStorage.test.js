import {createBatchedStorage} from './createBatchedStorage';

const KEYS = Array.from({length: 2500}, (_, index) => `punch:${index}`);

function createLimitedStorage() {
  const storedKeys = new Set(KEYS);

  function assertKeyCount(keys) {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
  }

  return {
    getAllKeys: async () => [...storedKeys],
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, 'value']));
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      keys.forEach(key => storedKeys.delete(key));
    },
  };
}

test('reads more keys than SQLite accepts in one statement', async () => {
  const storage = createBatchedStorage(createLimitedStorage());

  const valuesByKey = await storage.getMany(KEYS);

  expect(Object.keys(valuesByKey)).toEqual(KEYS);
});

test('removes more keys than SQLite accepts in one statement', async () => {
  const storage = createBatchedStorage(createLimitedStorage());

  await storage.removeMany(KEYS.slice(1));

  expect(await storage.getAllKeys()).toEqual([KEYS[0]]);
});
