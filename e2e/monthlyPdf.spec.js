import { callDevControl, listStoredFiles, openApp } from './support/app';
import { answerDialog, chooseOption, getButton, getText } from './support/controls';
import { expect, test } from './support/fixtures';
import { downloadPreviewedPdf } from './support/pdfContent';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleProfile';
import { TEMPLATE_IDS } from '../src/domain/options';

const REPORTS = [
  { date: '2026-03-05', blocks: [{ description: 'Third task', outputQty: 2, endTime: '20:15' }] },
  { date: '2026-03-02', blocks: [{ description: 'First task', photoCount: 1 }, {}] },
  {
    date: '2026-03-03',
    status: 'final',
    blocks: [{ description: 'Second task', endTime: '18:30' }],
  },
];

const getCheckbox = (page, name) => page.getByRole('checkbox', { name });

async function openMonthlyPdf(page, dataset = {}, now = '2026-03-06T12:00') {
  await openApp(page, { now, dataset: { reports: REPORTS, ...dataset } });
  await getButton(page, 'Monthly PDF').click();
}

test('acceptance check 6: each template has three days in order and a recap', async ({ page }) => {
  await openMonthlyPdf(page);
  for (const templateId of TEMPLATE_IDS) {
    await test.step(templateId, async () => {
      await chooseOption(page, 'Template', new RegExp(`^${templateId}`, 'i'));
      await getButton(page, 'Generate').dblclick();
      const pdf = await downloadPreviewedPdf(page);

      expect(pdf.text).toMatch(
        /Monday, 2 March 2026.*First task.*Tuesday, 3 March 2026.*Second task.*Thursday, 5 March 2026.*Third task.*Recap/,
      );
      expect(pdf.pages.map(({ images }) => images.length)).toEqual([0, 0, 1]);
      expect(pdf.text.includes('Quantity')).toBe(templateId === 'table');
      expect(pdf.pages[1].text).toContain(
        [
          'Monday, 2 March 2026 2 2 h',
          'Tuesday, 3 March 2026 1 10 h 30 m',
          'Thursday, 5 March 2026 1 12 h 15 m',
          'Total 3 days · 4 activities · 24 h 45 m',
        ].join(' '),
      );
      expect(pdf.pages[1].text).toMatch(/Third task 1 12 h 15 m.*Approved by:/);
      await getButton(page, 'Back').click();
    });
  }
  expect(await listStoredFiles(page, 'cache')).toHaveLength(TEMPLATE_IDS.length);
});

test('a distant month is reachable, and only its selected reports are exported', async ({
  page,
}) => {
  await openMonthlyPdf(page, {}, '2027-11-10T12:00');
  await expect(page.getByText('Nothing to combine')).toBeVisible();
  await expect(getButton(page, 'Watch ad')).toBeVisible();

  await getButton(page, 'Choose month').click();
  await getButton(page.getByRole('dialog'), 'Previous period').click();
  await getButton(page, 'Mar').click();
  await getCheckbox(page, 'Select all').click();
  await expect(getButton(page, 'Generate')).toBeDisabled();
  await getCheckbox(page, 'Tue, 3 Mar').click();
  await getButton(page, 'Generate').click();

  const { text } = await downloadPreviewedPdf(page);
  // Once in the table, and once in the recap.
  expect(text.match(/[A-Z]\w+ task/g)).toEqual(['Second task', 'Second task']);
});

test('missing and overlapping days open, and choices are remembered except the note', async ({
  page,
}) => {
  const overlappingReport = { date: '2026-03-06', blocks: [{ endTime: '09:30' }, {}] };
  const notes = [{ title: 'March review', body: 'The backlog was cleared.' }];
  await openMonthlyPdf(page, { reports: [...REPORTS, overlappingReport], notes });
  await expect(page.getByText('1 day has overlapping blocks')).toBeVisible();
  await expect(getButton(page, 'Fri, 6 Mar')).toBeVisible();
  await expect(page.getByText('1 working day is missing')).toBeVisible();
  await getCheckbox(page, 'Mon, 2 Mar').click();
  await getButton(page, 'Wed, 4 Mar').click();
  await expect(getButton(page, 'Did not work')).toBeVisible();
  await answerDialog(page, 'Create report');
  await getButton(page, 'Copy previous report').click();
  await expect(page.getByText('1 block copied')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getCheckbox(page, 'Wed, 4 Mar')).toContainText('1 block · 10 h 30 m');
  await expect(getCheckbox(page, 'Wed, 4 Mar')).toBeChecked();
  await expect(getCheckbox(page, 'Mon, 2 Mar')).not.toBeChecked();
  await expect(page.getByText('1 working day is missing')).toBeHidden();

  await getButton(page, 'Mark all final').click();
  await expect(getCheckbox(page, /Mar$/)).toContainText([
    'Draft',
    'Final',
    'Final',
    'Final',
    'Final',
  ]);

  await chooseOption(page, 'Period', 'Week');
  await chooseOption(page, 'Template', 'Compact');
  await getButton(page, 'Options').click();
  await chooseOption(page, 'Maximum file size', '2 MB');
  await chooseOption(page, 'Photos', 'With each day');
  await getButton(page, 'Summary note').click();
  await page.getByText('March review').click();
  await getButton(page, 'Generate').click();
  const { pages } = await downloadPreviewedPdf(page);
  expect(pages[0].text).toMatch(/^Weekly Work .* The backlog was cleared\. .*Second task/);

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Monthly PDF').click();
  await expect(getButton(page, 'Period')).toContainText('Week');
  await expect(getButton(page, 'Template')).toContainText('Compact');
  await expect(getText(page, 'Photos with each day · Up to 2 MB')).toBeVisible();
});

test('an empty report is flagged and left out, and the current profile replaces older details', async ({
  page,
}) => {
  const profileSnapshot = { ...SAMPLE_PROFILE, position: 'Trainee' };
  const reports = [
    { date: '2026-03-02', profileSnapshot },
    { date: '2026-03-03', blocks: [] },
  ];
  await openMonthlyPdf(page, { reports }, '2026-03-20T12:00');
  await getButton(page, 'Show all 13').click();
  await expect(getButton(page, 'Thu, 19 Mar')).toBeVisible();

  await expect(getCheckbox(page, 'Tue, 3 Mar')).toContainText('No blocks');
  await getButton(page, 'Options').click();
  await page.getByRole('switch', { name: 'Use current profile' }).click();
  await getButton(page, 'Generate').click();

  const { text } = await downloadPreviewedPdf(page);
  expect(text).toContain('Total 1 day ·');
  expect(text).toContain(SAMPLE_PROFILE.position);
  expect(text).not.toContain('Trainee');
});

test('an unreachable limit offers the larger file or one without photos', async ({ page }) => {
  await openMonthlyPdf(page, { settings: { maxPdfBytes: 5000 } });
  await getButton(page, 'Generate').click();
  await expect(page.getByText('The photos do not fit in 5 KB')).toBeVisible();
  await getButton(page, 'Keep larger file').click();
  expect((await downloadPreviewedPdf(page)).images).toMatchObject([{ pixelWidth: 480 }]);

  await getButton(page, 'Back').click();
  await getButton(page, 'Generate').click();
  await getButton(page, 'Without photos').click();
  const pdf = await downloadPreviewedPdf(page);
  expect(pdf.images).toEqual([]);
  expect(pdf.text).toContain('08:00–09:00 · IMG_0001.jpg (photo not included)');
  await expect(page.getByText(/^The text alone is over the limit/)).toBeVisible();
  expect(await listStoredFiles(page, 'cache')).toHaveLength(2);
});

test('Cancel returns to the checklist and releases keep-awake', async ({ page }) => {
  await openMonthlyPdf(page);
  // The handler leaves the request pending.
  await page.route('**/dev-api/print?*', () => {});
  await getButton(page, 'Generate').click();
  await expect(page.getByText('Creating pages…')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(getCheckbox(page, 'Select all')).toBeChecked();
  await expect
    .poll(() => callDevControl(page, 'getDeviceRequests'))
    .toMatchObject([{ isEnabled: true }, { isEnabled: false }]);
  expect(await listStoredFiles(page, 'cache')).toEqual([]);
});
