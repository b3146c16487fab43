import { addBusinessDays } from 'date-fns/addBusinessDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';
import { isWeekend } from 'date-fns/isWeekend';
import { setHours } from 'date-fns/setHours';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { SAMPLE_NOTES } from './sampleNotes';
import { TIME_SLOTS } from './sampleTasks';
import { seedDataset } from './seedDataset';
import { formatIsoDate, parseIsoDate } from '../../src/domain/dates';
import { isDateInPeriod } from '../../src/domain/periods';

// The first index is in the previous month; the second is early in the current one.
const MISSING_DAY_INDEXES = [12, 24];
const PAST_ABSENCES = [
  { kind: 'sick', firstIndex: 6, lastIndex: 7, remark: 'Doctor’s note handed in' },
  { kind: 'holiday', firstIndex: 17, lastIndex: 17 },
  { kind: 'permission', firstIndex: 26, lastIndex: 26, remark: 'Family event' },
];
const NOTE_INTERVAL_DAYS = 4;
const NOTE_HOUR = 14;

function createBlocks(day) {
  return TIME_SLOTS.map(({ tasks, ...slot }) => {
    const task = tasks[(getISODay(day) - 1) % tasks.length];
    const outputQty = task.outputQty > 1 ? task.outputQty + (day.getDate() % 6) : task.outputQty;
    return { ...slot, ...task, outputQty };
  });
}

/** Returns a dataset for the working days from the start of the previous month until yesterday. */
function createSampleMonth(today) {
  const todayStart = parseIsoDate(today);
  const workingDays = eachDayOfInterval({
    start: startOfMonth(subMonths(todayStart, 1)),
    end: subDays(todayStart, 1),
  }).filter((day) => !isWeekend(day));
  const absences = [
    ...PAST_ABSENCES.filter(({ lastIndex }) => lastIndex < workingDays.length).map(
      ({ firstIndex, lastIndex, ...absence }) => ({
        ...absence,
        startDate: formatIsoDate(workingDays[firstIndex]),
        endDate: formatIsoDate(workingDays[lastIndex]),
      }),
    ),
    {
      kind: 'leave',
      startDate: formatIsoDate(addBusinessDays(todayStart, 5)),
      endDate: formatIsoDate(addBusinessDays(todayStart, 7)),
      remark: 'Annual leave',
    },
  ];
  const reportDays = workingDays.filter(
    (day, dayIndex) =>
      !MISSING_DAY_INDEXES.includes(dayIndex) &&
      !absences.some((absence) => isDateInPeriod(formatIsoDate(day), absence)),
  );

  return {
    absences,
    reports: reportDays.map((day) => ({
      date: formatIsoDate(day),
      status: day === reportDays.at(-1) ? 'draft' : 'final',
      blocks: createBlocks(day),
    })),
    notes: SAMPLE_NOTES.map((note, noteIndex) => {
      const day = subDays(todayStart, 1 + noteIndex * NOTE_INTERVAL_DAYS);
      return { ...note, createdAt: setHours(day, NOTE_HOUR).toISOString() };
    }),
  };
}

/** Adds the sample month. A stored profile, and any report or absence on a sample date, are kept. */
export async function seedSampleMonth(services, seedOptions) {
  const today = services.reportService.getToday();
  const { reports, absences, notes } = createSampleMonth(today);
  const storedReports = await services.reportService.listSummaries({
    startDate: reports[0].date,
    endDate: today,
  });
  const storedDates = new Set(storedReports.map(({ date }) => date));
  const newReports = reports.filter(({ date }) => !storedDates.has(date));
  const storedAbsences = await services.absenceService.listAbsences();
  const newAbsences = absences.filter(
    ({ startDate }) => !storedAbsences.some((absence) => isDateInPeriod(startDate, absence)),
  );
  await seedDataset(services, { reports: newReports, absences: newAbsences, notes }, seedOptions);
}
