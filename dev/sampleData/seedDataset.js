import { SAMPLE_PROFILE } from './sampleProfile';
import { createAttachmentSeeder } from './seedAttachments';
import { EMPTY_BLOCK_CONTENT } from '../../src/domain/blockFields';

const FIRST_BLOCK_HOUR = 8;
const HOURS_PER_DAY = 24;
const NOTE_DEFAULTS = { title: 'Note', body: '', source: 'typed' };
const CATEGORY_DEFAULTS = { targetQty: null, targetUnit: null, isArchived: false };
const ABSENCE_DEFAULTS = { kind: 'sick', remark: '' };

const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

function createBlockRows({ id: reportId, updatedAt, blocks = [{}] }, createId) {
  const firstHour = Math.min(FIRST_BLOCK_HOUR, HOURS_PER_DAY - blocks.length);
  return blocks.map((block, position) => ({
    id: createId(),
    reportId,
    position,
    startTime: formatHour(firstHour + position),
    endTime: formatHour(firstHour + position + 1),
    description: `Routine task ${position + 1}`,
    ...EMPTY_BLOCK_CONTENT,
    updatedAt,
    ...block,
  }));
}

function createRows(records = [], defaults, createId) {
  return records.map(({ createdAt = new Date().toISOString(), ...record }) => ({
    id: createId(),
    ...defaults,
    createdAt,
    updatedAt: createdAt,
    ...record,
  }));
}

async function seedProfile({ getProfile, saveProfile }, profile) {
  return profile ? saveProfile(profile) : ((await getProfile()) ?? saveProfile(SAMPLE_PROFILE));
}

/**
 * Adds `{ profile, settings, reportFormat, categories, reports, absences, notes }` to the storage
 * behind `services`. Records use the fields of their tables; only dates and names are required.
 *
 * - `profile` defaults to the stored one, then to SAMPLE_PROFILE.
 * - A report defaults to a Draft with the default template and one block.
 * - `blocks` default to one hour each from 08:00, and also take `photoCount` and `pdfFileNames`.
 *
 * Photos need `createPhotoBytes({ seed, description })`, such as `createPhotoJpeg`.
 */
export async function seedDataset(services, dataset, { createPhotoBytes } = {}) {
  const { createId } = services.adapters;
  const { settingsService } = services;
  const profile = await seedProfile(services.profileService, dataset.profile);
  const { defaultTemplateId } = await settingsService.updateSettings(dataset.settings ?? {});

  const reports = (dataset.reports ?? []).map((report) => {
    const savedAt = new Date(`${report.date}T16:00`).toISOString();
    return {
      id: createId(),
      status: 'draft',
      templateId: defaultTemplateId,
      profileSnapshot: profile,
      createdAt: savedAt,
      updatedAt: savedAt,
      ...report,
    };
  });
  const blocks = reports.flatMap((report) => createBlockRows(report, createId));

  const importAttachments = createAttachmentSeeder(services, createPhotoBytes);
  const attachments = [];
  for (const block of blocks) {
    attachments.push(...(await importAttachments(block)));
  }

  await services.database.runInTransaction(async (repositories) => {
    await repositories.reportFormatRepository.updateValues(dataset.reportFormat ?? {});
    await repositories.categoryRepository.insertRecords(
      createRows(dataset.categories, CATEGORY_DEFAULTS, createId),
    );
    await repositories.absenceRepository.insertRecords(
      createRows(dataset.absences, ABSENCE_DEFAULTS, createId),
    );
    await repositories.reportRepository.insertRecords(reports);
    await repositories.blockRepository.insertRecords(blocks);
    await repositories.attachmentRepository.insertRecords(attachments);
    await repositories.noteRepository.insertRecords(
      createRows(dataset.notes, NOTE_DEFAULTS, createId),
    );
  });
}
