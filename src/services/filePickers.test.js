import { openPicker } from './filePickers';

test('an unread pending result is not returned for a later interrupted picker', async () => {
  const pendingPhotos = [{ uri: 'file:///scan.jpg' }];
  const filePicker = {
    getPendingPhotos: async () => pendingPhotos.splice(0),
    pickDocuments: async () => [],
  };

  await openPicker(filePicker, 'documents', 10);

  expect(await openPicker(filePicker, 'pending', 10)).toEqual([]);
});
