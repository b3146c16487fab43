/** Opens `pickerName` through the `filePicker` adapter, for at most `maxCount` files. */
export async function openPicker(filePicker, pickerName, maxCount) {
  // Reading clears the pending result, which could otherwise be taken for that of this picker.
  const pendingPhotos = await filePicker.getPendingPhotos();
  const pickers = {
    library: () => filePicker.pickPhotos({ selectionLimit: maxCount }),
    camera: () => filePicker.takePhoto(),
    pending: () => pendingPhotos,
    // The document picker has no selection limit.
    documents: () =>
      filePicker.pickDocuments({ mimeType: 'application/pdf', allowsMultiple: maxCount > 1 }),
  };
  return pickers[pickerName]();
}
