import { clearArchivedCategories } from '../../domain/categories';
import { addDaysToDate } from '../../domain/dates';
import { AppError, ErrorCode, throwIfCancelled } from '../../domain/errors';
import { MAX_PHOTOS_PER_IMPORT } from '../../domain/limits';
import { assignPhotos } from '../../domain/photoImport/photoAssignment';
import { createReviewPhoto } from '../../domain/photoImport/review';
import { openPicker } from '../filePickers';

// The timetable of a forgotten week also shows in the weeks after it.
const FOLLOWING_DAY_COUNT = 14;
const UNUSABLE_PHOTO_CODES = [ErrorCode.IMAGE_UNDECODABLE, ErrorCode.FILE_NOT_FOUND];

function assertPhotoCount(photoCount) {
  if (photoCount > MAX_PHOTOS_PER_IMPORT) {
    throw new AppError(
      ErrorCode.PHOTO_LIMIT_REACHED,
      `photoCount must be at most ${MAX_PHOTOS_PER_IMPORT}, received ${photoCount}`,
    );
  }
}

/** Prepares the review of "Add from photos". `photoImportWriter` saves it. */
export function createPhotoImportService({
  attachmentRepository,
  blockRepository,
  categoryRepository,
  attachmentStore,
  attachmentImporter,
  reportService,
  filePicker,
}) {
  // Spares Save one file check per photo once the background pass has finished.
  const decodedIds = new Set();

  async function pickFiles(pickerName, photoCount) {
    const maxCount = MAX_PHOTOS_PER_IMPORT - photoCount;
    return { kind: 'photo', pickedFiles: await openPicker(filePicker, pickerName, maxCount) };
  }

  /** Runs `attachmentImporter.importFiles` for a review that has `currentAttachments`. */
  async function importFiles({ currentAttachments, onImported, ...options }) {
    const { attachments, rejectedFiles } = await attachmentImporter.importFiles({
      ...options,
      onImported: (attachment, pickedFile) => onImported(createReviewPhoto(attachment), pickedFile),
      policy: {
        defersThumbnails: true,
        assertCount: (newCount) => assertPhotoCount(currentAttachments.length + newCount),
        listKnownFiles: async (sizeBytes, newAttachments) => [
          ...currentAttachments,
          ...newAttachments,
          ...(await attachmentRepository.listAttachmentsBySize(sizeBytes)),
        ],
      },
    });
    return { attachments: attachments.map(createReviewPhoto), rejectedFiles };
  }

  /** Returns the `recentBlocks` of `domain/routine.js`, from the other days around `date`. */
  async function listRecentBlocks(date) {
    const blocks = await blockRepository.listRecentBlocks(
      addDaysToDate(date, FOLLOWING_DAY_COUNT + 1),
    );
    return clearArchivedCategories(
      blocks.filter((block) => block.date !== date),
      await categoryRepository.listRecords(),
    );
  }

  /** Resolves to a function that returns a review with its unassigned photos of `dates` assigned. */
  async function createAssigner(dates, options) {
    const days = await Promise.all(
      dates.map(async (date) => ({
        report: await reportService.getReportOnDate(date),
        recentBlocks: await listRecentBlocks(date),
      })),
    );
    return (review) => days.reduce((result, day) => assignPhotos(result, day, options), review);
  }

  /** Decodes one photo at a time. Returns the unusable ones, each with its `error`. */
  async function generateThumbnails(photos, { signal, onProgress } = {}) {
    const unusablePhotos = [];
    for (const photo of photos.filter(({ id }) => !decodedIds.has(id))) {
      onProgress?.({ fraction: photos.indexOf(photo) / photos.length });
      try {
        await attachmentStore.ensureThumbnail(photo, { signal });
        decodedIds.add(photo.id);
      } catch (error) {
        if (!UNUSABLE_PHOTO_CODES.includes(error.code)) {
          throw error;
        }
        unusablePhotos.push({ ...photo, error });
      }
      throwIfCancelled(signal);
    }
    return unusablePhotos;
  }

  return { pickFiles, importFiles, listRecentBlocks, createAssigner, generateThumbnails };
}
