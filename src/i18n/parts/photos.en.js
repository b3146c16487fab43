export default {
  attachments: {
    title: 'Evidence',
    count: '{count} of {limit} attached',
    hint: 'Up to 10 photos or PDFs, 15 MB each.',
    addPhoto: 'Add photo',
    takePhoto: 'Take photo',
    addPdf: 'Add PDF',
    importing: 'Adding files…',
    pickerInterrupted: 'Dayfolio was closed before your file was added. Add it again.',
    unreadable: 'The file is damaged or protected by a password. It is still attached.',
    remove: 'Remove {fileName}',
    refusedTitle: { one: '{count} file was not added', other: '{count} files were not added' },
    removed: '{fileName} removed',
    fullPage: 'Print full page',
    fullPageHint: 'For letters and attendance lists',
  },
};
