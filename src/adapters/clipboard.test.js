import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  await clipboard.copyText(' Rapat\n会议 ');

  expect(setStringAsync).toHaveBeenCalledWith(' Rapat\n会议 ');
});

test('rejects if the library rejects', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('clipboard unavailable'));

  await expect(clipboard.copyText('text')).rejects.toThrow('clipboard unavailable');
});
