import { createAdaptersFake } from '../../../../test/adapters-fake';
import { openAccountCache } from '../accountCache';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 ** 2;
const LARGE_ENTRY = ['mutation/1', 'x'.repeat(ANDROID_ROW_LIMIT_BYTES)];

let storage, cache;

beforeEach(async () => {
  const adapters = createAdaptersFake();
  storage = adapters.storage;
  cache = await openAccountCache(adapters, 'account');
  await cache.writeEntries([LARGE_ENTRY]);
});

test('reads a large entry back whole', async () => {
  expect(await cache.readEntries()).toEqual([LARGE_ENTRY]);
});

test('writes no row that Android cannot read', () => {
  const rowLengths = [...storage.items.values()].map((value) => value.length);

  expect(Math.max(...rowLengths)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('keeps the old value when a rewrite stops after its parts', async () => {
  const { multiSet } = storage;
  jest
    .spyOn(storage, 'multiSet')
    .mockImplementationOnce(multiSet)
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(cache.writeEntries([[LARGE_ENTRY[0], `${LARGE_ENTRY[1]}y`]])).rejects.toThrow();

  expect(await cache.readEntries()).toEqual([LARGE_ENTRY]);
});

test('removes the parts of a removed entry on the next read', async () => {
  await cache.removeEntries([LARGE_ENTRY[0]]);

  await cache.readEntries();

  expect(storage.items.size).toBe(0);
});
