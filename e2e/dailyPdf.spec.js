import { callDevControl, openApp } from './support/app';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { downloadPreviewedPdf } from './support/pdfContent';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleProfile';
import { allowWarnings } from '../testing/warnings';

const BLOCK = {
  startTime: '08:00',
  endTime: '10:30',
  description: 'Sort letters',
  implementationPoints: 'Stamp each one',
  output: 'Sorted mail',
  outputQty: 12,
  outputUnit: 'letters',
  photoCount: 1,
  pdfFileNames: ['Register.pdf'],
};

async function openReport(page) {
  await openApp(page, {
    now: '2026-03-04T12:00',
    dataset: { reports: [{ date: '2026-03-03', blocks: [BLOCK] }] },
  });
  await page.getByText(BLOCK.description).click();
  await expect(getButton(page, 'Export PDF')).toBeVisible();
}

test('acceptance check 5: the daily PDF has the header, table, photo and signatures', async ({
  page,
}) => {
  await openReport(page);
  await getButton(page, 'Export PDF').click();
  const pdf = await downloadPreviewedPdf(page);

  const { fullName, employeeId, position, unit, supervisorName, supervisorEmployeeId } =
    SAMPLE_PROFILE;
  const [header, table, evidence, signatures] = pdf.text.split(
    /Task description|Daily total|Approved by:/,
  );
  for (const value of [fullName, employeeId, position, unit, 'Tuesday, 3 March 2026']) {
    expect(header).toContain(value);
  }
  expect(table).toContain(
    '08:00–10:30 2 h 30 m Sort letters Stamp each one Sorted mail (12 letters) 1, 2',
  );
  expect(evidence).toMatch(/^ 2 h 30 m .*Evidence 2 .*Register\.pdf Evidence 1 .* Sort letters/);
  for (const value of [fullName, employeeId, supervisorName, supervisorEmployeeId]) {
    expect(signatures).toContain(value);
  }
  expect(pdf.images).toMatchObject([{ pixelWidth: 800, pixelHeight: 600 }]);

  await expect(page.getByText(pdf.fileName, { exact: true })).toBeVisible();
  await expect(page.getByText(`1 page · ${Math.ceil(pdf.bytes.length / 1000)} KB`)).toBeVisible();
  await expect(page.getByLabel('Page 1 of 1')).toBeVisible();
  expect((await downloadPreviewedPdf(page, 'Share')).bytes.equals(pdf.bytes)).toBe(true);
  await getButton(page, 'Print').click();
  await expect
    .poll(() => callDevControl(page, 'getPrintRequests'))
    .toMatchObject([{ fileName: pdf.fileName }]);

  await page.getByRole('switch', { name: 'Append attached PDFs' }).click();
  await expect(page.getByText(/^2 pages/)).toBeVisible();
  expect((await downloadPreviewedPdf(page)).pages[1].text).toMatch(
    /^Minutes of.*Evidence 2, page 1 of 1/,
  );
});

test('the preview offers Retry when storage is full, and names a missing photo', async ({
  page,
}) => {
  allowWarnings(/storage=full|^Loading (the thumbnail|attachment)/);
  await openReport(page);
  await callDevControl(page, 'setControl', 'storage', 'full');
  await getButton(page, 'Export PDF').click();
  await expect(page.getByText(/^Storage is full/)).toBeVisible();

  await callDevControl(page, 'setControl', 'storage', null);
  await page.evaluate(async () => {
    const documents = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('documents');
    await documents.removeEntry('attachments', { recursive: true });
    await documents.removeEntry('thumbnails', { recursive: true });
  });
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Missing, damaged or locked: IMG_0001.jpg (3 Mar).')).toBeVisible();
  expect((await downloadPreviewedPdf(page)).text).toContain(
    '08:00–10:30 · IMG_0001.jpg (file could not be opened)',
  );
});
