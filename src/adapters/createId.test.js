import { createId } from './createId';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xff) }));

test('builds a version 4 UUID from the bytes of expo-crypto', () => {
  expect(createId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
