import { seedDataset } from '../../../../dev/sampleData/seedDataset';
import { exportFile } from '../../../../testing/exportOperations';
import { TEST_PROFILE } from '../../../../testing/fixtures/records';
import { evaluateCell, readWorkbook } from '../../../../testing/readWorkbook';
import { setUpEnvironment } from '../../../../testing/setUpEnvironment';
import { getPeriod, listPeriodDates } from '../../../domain/periods';

const PERIOD = getPeriod('month', '2026-03-01');

const getEnvironment = setUpEnvironment();

async function exportWorkbook(dataset) {
  await seedDataset(getEnvironment().services, dataset);
  const { file, bytes } = await exportFile(getEnvironment(), { period: PERIOD, fileType: 'excel' });
  const sheets = readWorkbook(bytes);
  const { rows, xml } = sheets[0];
  const headingIndex = rows.findIndex((row) => row.A?.value === 'No.');
  const totalIndex = rows.findIndex((row) => row.B?.value === 'Total');
  return {
    file,
    sheets,
    xml,
    headingIndex,
    records: rows.slice(headingIndex + 1, totalIndex),
    totalRow: rows[totalIndex],
  };
}

test('176 hours are durations whose sum is a formula in an elapsed-time format', async () => {
  const reports = listPeriodDates(PERIOD)
    .slice(0, 22)
    .map((date) => ({ date, blocks: [{ startTime: '16:00', endTime: '24:00' }] }));

  const { file, sheets, xml, headingIndex, records, totalRow } = await exportWorkbook({ reports });

  expect(file.fileName).toBe('Monthly Work Performance Report - 2026-03 - Ratna Wulandari.xlsx');
  // 46082 is the serial number of 1 March 2026.
  expect(records[0]).toMatchObject({
    B: { value: 46082, format: 'dd/mm/yyyy' },
    C: { value: 16 / 24 },
    D: { value: 1, format: '[hh]:mm' },
    E: { value: 8 / 24, format: '[h]:mm' },
  });
  expect(totalRow.E).toEqual({ value: 176 / 24, format: '[h]:mm', formula: expect.any(String) });
  expect(evaluateCell(sheets, 0, totalRow.E) * 24).toBeCloseTo(176, 9);
  expect(xml).toContain(`<pane ySplit="${headingIndex + 1}"`);
  expect(xml).toContain(`<autoFilter ref="A${headingIndex + 1}:K${headingIndex + 23}"/>`);
});

test('text that looks like a formula, a number or markup stays text', async () => {
  const descriptions = ['=1+1', '- item', '@SUM(A1)', '001987031420100120', '<b> & "quoted"'];
  const blocks = descriptions.map((description) => ({ description }));

  const { sheets, records } = await exportWorkbook({ reports: [{ date: '2026-03-02', blocks }] });

  expect(records.map((row) => row.F)).toEqual(
    descriptions.map((value) => ({ value, format: '@' })),
  );
  expect(sheets[0].rows[2].C).toEqual({ value: TEST_PROFILE.employeeId, format: '@' });
});

test('each working day of an absence is a labeled row without hours', async () => {
  const { records } = await exportWorkbook({
    reports: [{ date: '2026-03-05', blocks: [{ outputQty: 0 }] }],
    absences: [{ kind: 'sick', startDate: '2026-03-05', endDate: '2026-03-09', remark: 'Flu' }],
  });

  expect(records.map(({ B, E, F, I }) => [B.value - 46081, E.value, F.value, I.value])).toEqual([
    [5, 1 / 24, 'Routine task 1', 0],
    [6, undefined, 'Sick: Flu', undefined],
    [9, undefined, 'Sick: Flu', undefined],
  ]);
});

test('text beyond the capacity of a cell continues in rows that add no hours', async () => {
  const implementationPoints = 'Minutes 📷 of the meeting. '.repeat(3700).trim();

  const { sheets, records } = await exportWorkbook({
    reports: [{ date: '2026-03-02', blocks: [{ implementationPoints }] }],
  });

  const texts = records.map((row) => row.G.value);
  expect(texts.join('')).toBe(implementationPoints);
  expect(Math.max(...texts.map(({ length }) => length))).toBeLessThan(32_767);
  const { B, C } = sheets[1].rows.find((row) => row.A?.value === 'Total');
  expect([B, C].map((cell) => evaluateCell(sheets, 1, cell))).toEqual([1, expect.closeTo(1 / 24)]);
});
