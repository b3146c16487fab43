import { ABSENCE_FIELDS, sortByPrecedence, validateAbsence } from '../domain/absences';
import { formatIsoDate } from '../domain/dates';
import { countDays, listDayStatuses } from '../domain/dayStatus';
import { AppError, ErrorCode } from '../domain/errors';
import { ABSENCE_KINDS } from '../domain/options';
import { pickFields } from '../utils/collections';

/** An `input` has the ABSENCE_FIELDS, and the `id` of a stored absence unless it is new. */
export function createAbsenceService({
  absenceRepository,
  reportRepository,
  settingsRepository,
  runInTransaction,
  storageReserve,
  createId,
  getCurrentTime,
}) {
  const createRecord = (input) => ({
    ...pickFields(input, ABSENCE_FIELDS),
    id: input.id ?? createId(),
    remark: input.remark.trim(),
    updatedAt: getCurrentTime().toISOString(),
  });

  /** Returns the absence that `date` belongs to, also on a non-working day, or null. */
  async function findAbsenceOnDate(date) {
    const absences = await absenceRepository.listAbsencesInPeriod({
      startDate: date,
      endDate: date,
    });
    return sortByPrecedence(absences)[0] ?? null;
  }

  /**
   * Returns how the days of `{ id, startDate, endDate }` would count after saving: `absentCount` for
   * this absence, `otherAbsentCount` for other absences, and `workedCount`.
   */
  async function previewAbsence(input) {
    const [reportSummaries, storedAbsences, { workingDays }] = await Promise.all([
      reportRepository.listSummaries(input),
      absenceRepository.listAbsencesInPeriod(input),
      settingsRepository.getValues(),
    ]);
    const absence = createRecord({ ...input, kind: ABSENCE_KINDS[0], remark: '' });
    const days = listDayStatuses({
      period: input,
      reportSummaries,
      absences: [absence, ...storedAbsences.filter(({ id }) => id !== absence.id)],
      workingDays,
      today: formatIsoDate(getCurrentTime()),
      firstReportDate: null,
    });
    const { absent, worked } = countDays(days);
    const absentCount = days.filter((day) => day.absence === absence).length;
    return { absentCount, otherAbsentCount: absent - absentCount, workedCount: worked };
  }

  /** Also deletes the reports without blocks on its dates, which would be flagged as unfinished. */
  function saveAbsence(input) {
    return runInTransaction(async (repositories) => {
      const storedAbsences = await repositories.absenceRepository.listRecords();
      const invalidFields = Object.keys(validateAbsence(input, storedAbsences));
      if (invalidFields.length > 0) {
        throw new AppError(ErrorCode.ABSENCE_INVALID, `input has invalid fields: ${invalidFields}`);
      }
      const absence = createRecord(input);
      await (storedAbsences.some(({ id }) => id === absence.id)
        ? repositories.absenceRepository.updateRecord(absence)
        : repositories.absenceRepository.insertRecords([
            { ...absence, createdAt: absence.updatedAt },
          ]));
      await repositories.reportRepository.deleteEmptyReports(absence);
      return absence.id;
    });
  }

  return {
    listAbsences: absenceRepository.listRecords,
    findAbsenceOnDate,
    previewAbsence,
    saveAbsence,
    deleteAbsence: (id) =>
      storageReserve.runDeletion((repositories) =>
        repositories.absenceRepository.deleteRecords([id]),
      ),
  };
}
