import { createLocalizer } from '../src/i18n/localizer';

// Each function takes the result of createTestEnvironment.

/** Resolves to the `file` of `request` and its `bytes`. `reportIds` default to all of the period. */
export async function exportFile(
  { services, adapters },
  { language = 'en', signal, onProgress, ...fields },
) {
  const { exportService, reportService } = services;
  const reportIds =
    fields.reportIds ?? (await reportService.listSummaries(fields.period)).map(({ id }) => id);
  const request = { ...fields, reportIds };
  const operation = { localizer: createLocalizer(language), signal, onProgress };
  const reportDocument = await exportService.loadDocument(request, operation);
  const file = await exportService.exportDocument(reportDocument, request, operation);
  return { file, bytes: await adapters.fileSystem.readBytes(file.uri) };
}

/** Attaches `bytes` to a stored block. `fields` are columns of the attachment. */
export async function attachFile(
  { services, createPickedFile },
  { blockId, fileName, bytes, ...fields },
) {
  const { attachments } = await services.attachmentService.importFiles({
    kind: fileName.endsWith('.pdf') ? 'pdf' : 'photo',
    pickedFiles: [await createPickedFile(fileName, bytes)],
  });
  await services.database.attachmentRepository.insertRecords([
    { ...attachments[0], blockId, ...fields },
  ]);
}
