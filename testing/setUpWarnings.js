import { takeUnexpectedWarnings } from './warnings';
import { logWarning } from '../src/utils/logging';

jest.mock('../src/utils/logging');

afterEach(() => {
  const messages = logWarning.mock.calls.map(([message, error]) => `${message}: ${error?.message}`);
  logWarning.mockClear();
  expect(takeUnexpectedWarnings(messages)).toEqual([]);
});
