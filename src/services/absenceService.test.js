import { createReportWithBlocks } from '../../testing/fixtures/records';
import { setUpEnvironment } from '../../testing/setUpEnvironment';
import { validateAbsence } from '../domain/absences';

const getEnvironment = setUpEnvironment();
// From Friday to Monday.
const SICKNESS = { kind: 'sick', startDate: '2026-10-09', endDate: '2026-10-12', remark: '' };

let services;
let absenceService;
beforeEach(async () => {
  ({ services } = getEnvironment());
  ({ absenceService } = services);
  await createReportWithBlocks(services, '2026-10-01');
});

const getSummary = () => services.summaryService.getSummary(SICKNESS);

test('sickness from Friday to Monday is 2 sick days without hours, and neither is missing', async () => {
  await absenceService.saveAbsence(SICKNESS);
  expect(await getSummary()).toMatchObject({
    totalMinutes: 0,
    dayCounts: { sick: 2, absent: 2, worked: 0, missing: 0 },
  });

  await services.settingsService.updateSettings({ workingDays: [1, 2, 3, 4, 5, 6] });
  expect((await getSummary()).dayCounts.sick).toBe(3);
});

test('editing and deleting an absence makes its former days missing', async () => {
  const id = await absenceService.saveAbsence(SICKNESS);

  await absenceService.saveAbsence({
    ...SICKNESS,
    id,
    kind: 'leave',
    endDate: '2026-10-10',
    remark: ' Wedding ',
  });
  expect((await getSummary()).dayCounts).toMatchObject({ sick: 0, leave: 1, missing: 1 });
  expect(await absenceService.findAbsenceOnDate('2026-10-10')).toMatchObject({
    id,
    remark: 'Wedding',
  });

  await absenceService.deleteAbsence(id);
  expect((await getSummary()).dayCounts).toMatchObject({ absent: 0, missing: 2 });
});

test('an absence deletes the empty reports on its dates and no other', async () => {
  await services.reportService.findOrCreateReport('2026-10-09');
  await createReportWithBlocks(services, '2026-10-12');
  await services.reportService.findOrCreateReport('2026-10-13');

  await absenceService.saveAbsence(SICKNESS);

  const reports = await services.database.reportRepository.listRecords();
  expect(reports.map(({ date }) => date)).toEqual(['2026-10-01', '2026-10-12', '2026-10-13']);
  expect((await getSummary()).dayCounts).toMatchObject({ sick: 1, worked: 1 });
});

test('the preview excludes worked days and those of a shorter absence, but not its own', async () => {
  const id = await absenceService.saveAbsence(SICKNESS);
  const dates = { startDate: '2026-10-01', endDate: '2026-10-16' };

  expect(await absenceService.previewAbsence(dates)).toEqual({
    absentCount: 9,
    otherAbsentCount: 2,
    workedCount: 1,
  });
  expect(await absenceService.previewAbsence({ ...dates, id })).toEqual({
    absentCount: 11,
    otherAbsentCount: 0,
    workedCount: 1,
  });
});

test.each([
  ['lastDayBeforeFirst', { endDate: '2026-10-08' }],
  ['absenceTooLong', { endDate: '2027-10-10' }],
  ['absenceNotUnique', { kind: 'holiday' }],
  ['textTooLong', { endDate: '2026-10-09', remark: 'x'.repeat(201) }],
])('an absence with the error %s is refused', async (expectedCode, fields) => {
  await absenceService.saveAbsence(SICKNESS);
  const storedAbsences = await absenceService.listAbsences();
  const input = { ...SICKNESS, ...fields };

  expect(Object.values(validateAbsence(input, storedAbsences))).toMatchObject([
    { code: expectedCode },
  ]);
  await expect(absenceService.saveAbsence(input)).rejects.toMatchObject({
    code: 'ABSENCE_INVALID',
  });
  expect(await absenceService.listAbsences()).toEqual(storedAbsences);
});
