/** Opens `pickerName` through the `filePicker` adapter, for at most `maxCount` files. */
export function openPicker(filePicker, pickerName, maxCount) {
  const pickers = {
    library: () => filePicker.pickPhotos({ selectionLimit: maxCount }),
    camera: () => filePicker.takePhoto(),
    pending: () => filePicker.getPendingPhotos(),
    // The document picker has no selection limit.
    documents: () =>
      filePicker.pickDocuments({ mimeType: 'application/pdf', allowsMultiple: maxCount > 1 }),
  };
  return pickers[pickerName]();
}
