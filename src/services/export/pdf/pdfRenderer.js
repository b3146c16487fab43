import { appendEvidencePages } from './appendedPages';
import { createEvidenceLoader, READ_CONCURRENCY } from './evidenceLoader';
import { createImageFitter } from './imageFitter';
import { drawPageFooters } from './pageFooters';
import { estimatePdfBytes, parseJpeg, parsePdf, serializePdf } from './pdfObjects';
import { createPlaceholderUri, findPlaceholders } from './placeholders';
import { createPrintQueue } from './printQueue';
import { renderDocumentHtml } from './templates/document';
import { createJpegUriMarkup } from './templates/html';
import { getPageSetup, TEMPLATES } from './templates/templates';
import { convertToAppError, ErrorCode } from '../../../domain/errors';
import { splitIntoChunks } from '../../../utils/collections';
import { joinFileUri } from '../../../utils/fileNames';
import { settleAll } from '../../../utils/promises';

const IMAGE_DICTIONARY_BYTES = 250;

/** Returns `renderPdf(reportDocument, options, operation)`. docs/pdf.md describes the pipeline. */
export function createPdfRenderer(dependencies) {
  const { fileSystem, temporaryFileService } = dependencies;
  const printHtml = createPrintQueue(dependencies);
  const fitImages = createImageFitter(dependencies);

  /** Prints the text, appends the attached PDFs and numbers the pages. */
  async function createPages(context, urisByImage, { signal, reportProgress }) {
    const { reportDocument, evidence, template, pageSetup, localizer } = context;
    await reportProgress('printing');
    const html = renderDocumentHtml({ ...context, urisByImage });
    const printedBytes = await printHtml({ html, ...pageSetup }, signal);
    await reportProgress('printing', 0.8);
    try {
      const pdf = await parsePdf(printedBytes);
      // An appended page can have an image of a placeholder's size.
      const placeholders = findPlaceholders(pdf, urisByImage.size);
      const { labelsByPage, imageSlots } = await appendEvidencePages(pdf, evidence, {
        longEdge: pageSetup.height,
        localizer,
      });
      await drawPageFooters(pdf, template.pageNumberFont, labelsByPage);
      pdf.setTitle(reportDocument.fullTitle, { showInWindowTitleBar: true });
      pdf.setCreator(localizer.translateMessage('about.appName'));
      pdf.setLanguage(localizer.language);
      return { pdf, placeholders, imageSlots };
    } catch (error) {
      throw convertToAppError(error, ErrorCode.PRINT_FAILED);
    }
  }

  /** Base64 is encoded natively, through a file. */
  async function createDataUris(images, readImageBytes, { reportProgress }) {
    const directoryUri = await temporaryFileService.createTemporaryDirectory();
    return temporaryFileService.consumeFile(directoryUri, async () => {
      const uri = joinFileUri(directoryUri, 'image.jpg');
      const urisByImage = new Map();
      for (const image of images) {
        await reportProgress('printing');
        await fileSystem.writeBytes(uri, await readImageBytes(image));
        urisByImage.set(image, createJpegUriMarkup(await fileSystem.readBase64(uri)));
      }
      return urisByImage;
    });
  }

  async function assemblePdf(context, operation) {
    const { evidence, letterheadImage, limitBytes } = context;
    const printedImages = [
      ...(letterheadImage ? [letterheadImage] : []),
      ...evidence.flatMap((item) => (item.attachment.kind === 'photo' ? item.images : [])),
    ];
    const placeholderUris = printedImages.map((image, index) => [
      image,
      createPlaceholderUri(index),
    ]);
    let pages = await createPages(context, new Map(placeholderUris), operation);

    const images = [...printedImages, ...pages.imageSlots.map((slot) => slot.image)];
    const otherBytes = (await estimatePdfBytes(pages.pdf)) + images.length * IMAGE_DICTIONARY_BYTES;
    const reducedBytes = await fitImages(images, limitBytes - otherBytes, operation);
    const readImageBytes = (image) => reducedBytes.get(image) ?? fileSystem.readBytes(image.uri);

    const placeholderSlots = pages.placeholders?.map(({ ref, index }) => ({
      ref,
      image: printedImages[index],
    }));
    if (!placeholderSlots) {
      const urisByImage = await createDataUris(printedImages, readImageBytes, operation);
      pages = await createPages(context, urisByImage, operation);
    }
    const { pdf, imageSlots } = pages;
    const embedImage = async ({ image, ref }) =>
      (await parseJpeg(await readImageBytes(image))).embedIntoContext(pdf.context, ref);
    for (const slots of splitIntoChunks(
      [...(placeholderSlots ?? []), ...imageSlots],
      READ_CONCURRENCY,
    )) {
      await operation.reportProgress('finishing');
      await settleAll(slots.map(embedImage));
    }
    return { bytes: await serializePdf(pdf), pageCount: pdf.getPageCount() };
  }

  return async function renderPdf(reportDocument, options, operation) {
    const loader = createEvidenceLoader(dependencies, operation);
    try {
      const template = TEMPLATES[options.templateId];
      const limitBytes = options.maxBytes ?? Infinity;
      const letterheadBase64 = reportDocument.letterhead?.imageBase64;
      const letterheadImage =
        letterheadBase64 && (await loader.loadLetterheadImage(letterheadBase64));
      const evidence = await loader.loadEvidence(reportDocument.evidence, options);
      const pageSetup = getPageSetup(template, options.paperSize);
      const { bytes, pageCount } = await assemblePdf(
        { ...options, reportDocument, template, pageSetup, evidence, letterheadImage, limitBytes },
        operation,
      );
      return {
        bytes,
        pageCount,
        photoCount: evidence.filter((item) => !item.pageCount && item.images.length > 0).length,
        appendedPdfCount: evidence.filter((item) => item.pageCount > 0).length,
        hasSupervisorSignature: Boolean(options.supervisorSignature),
        isLetterheadUnavailable: Boolean(letterheadBase64) && !letterheadImage,
        unavailableFiles: evidence
          .filter((item) => item.isUnavailable)
          .map(({ date, attachment }) => ({ date, fileName: attachment.fileName })),
        exceededLimitBytes: bytes.length > limitBytes ? limitBytes : null,
      };
    } finally {
      await loader.deleteTemporaryFiles();
    }
  };
}
