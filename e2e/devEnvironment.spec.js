import { once } from 'node:events';
import { createServer } from 'node:http';

import { AxeBuilder } from '@axe-core/playwright';

import { readPdf } from '../testing/readPdf';
import { callDevControl, listStoredFiles, openApp } from './support/app';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { SAMPLE_NOTES } from '../dev/sampleData/sampleNotes';
import { allowWarnings } from '../testing/warnings';
import { getButton, getTab } from './support/controls';
import { createSamplePdf } from '../dev/sampleData/samplePdf';

const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 0, right: 0, bottom: 0, left: 72 },
};

test.describe('dev server', () => {
  const REFUSED_HEADERS = {
    'an opaque origin': { origin: 'null' },
    'a foreign Host header and no origin': { host: 'dayfolio.invalid' },
    'another local origin': { origin: 'http://localhost:1' },
    'a Host header that is not loopback': {
      origin: 'http://dayfolio.invalid',
      host: 'dayfolio.invalid',
    },
  };

  for (const [caseName, headers] of Object.entries(REFUSED_HEADERS)) {
    test(`refuses a request with ${caseName}`, async ({ request }) => {
      const response = await request.post('/dev-api/print', { headers, data: 'Report' });
      expect(response.status()).toBe(403);
    });
  }

  test('prints without JavaScript and without network access', async ({ request, baseURL }) => {
    let connectionCount = 0;
    const imageServer = createServer((_, response) => response.end());
    imageServer.on('connection', () => (connectionCount += 1));
    await once(imageServer.listen(0, '127.0.0.1').unref(), 'listening');

    const response = await request.post('/dev-api/print', {
      headers: { origin: baseURL },
      params: { options: JSON.stringify(PAGE_OPTIONS) },
      data: `<body style="margin: 0">Static text<script>document.write('Script text')</script>
        <img alt="" src="http://127.0.0.1:${imageServer.address().port}/photo.jpg"></body>`,
    });
    imageServer.close();

    const { pages } = await readPdf(Buffer.from((await response.json()).result, 'base64'));
    expect(pages.map(({ text }) => text)).toEqual(['Static text']);
    expect(pages[0].width).toBeCloseTo(PAGE_OPTIONS.width, 0);
    expect(pages[0].items[0].x).toBeCloseTo(PAGE_OPTIONS.margins.left, 0);
    expect(connectionCount).toBe(0);
  });

  for (const endpointName of ['pdf-page-sizes', 'recognize-text']) {
    test(`${endpointName} accepts a request without an origin, and reports a corrupt file`, async ({
      request,
    }) => {
      const response = await request.post(`/dev-api/${endpointName}`, {
        data: 'corrupt file content',
      });
      expect(await response.json()).toEqual({ errorMessage: expect.any(String) });
    });
  }

  test('answers a failure that the file did not cause with status 500', async ({ request }) => {
    const response = await request.post('/dev-api/pdf-page?options=%7B', { data: 'Report' });
    expect(response.status()).toBe(500);
  });

  test('a server failure is not reported as a damaged PDF', async ({ page, browserErrors }) => {
    await openApp(page, { dataset: {} });
    await page.route('**/dev-api/*', (route) => route.fulfill({ status: 403 }), { times: 1 });
    await getTab(page, 'Notes').click();
    await getButton(page, 'Scan text').click();
    const buffer = Buffer.from(await createSamplePdf());
    await chooseFiles(page, getButton(page, 'Choose PDF'), {
      name: 'minutes.pdf',
      mimeType: 'application/pdf',
      buffer,
    });

    await expect(page.getByRole('alert')).toContainText(/development server failed.*status 403/);
    await expect(page.getByText('Cannot open this PDF')).toBeHidden();
    expect(browserErrors.splice(0)).toEqual([expect.stringContaining('403')]);

    await getButton(page, 'Reload pages').click();
    await expect(page.getByRole('img', { name: /^Page 1 of/ }).first()).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test.describe('wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('shows the app at phone width beside an accessible panel', async ({ page }) => {
    await openApp(page);

    await expect(page.frameLocator('iframe').getByLabel('Full name')).toBeVisible();
    expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 });
    const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  });

  test('synchronizes the switches with the query', async ({ page }) => {
    await openApp(page, { query: { ads: 'none' } });
    await expect(page.getByRole('switch', { name: 'No ads to show' })).toBeChecked();

    await page.getByRole('switch', { name: 'Ads load too slowly' }).check();
    await expect(page.getByRole('switch', { name: 'No ads to show' })).not.toBeChecked();
    await expect(page).toHaveURL('/?ads=slow');

    await page.reload();
    await expect(page.getByRole('switch', { name: 'Ads load too slowly' })).toBeChecked();
  });
});

test('a narrow window shows the app alone', async ({ page }) => {
  await openApp(page);

  await expect(page.getByLabel('Full name')).toBeVisible();
  await expect(page.getByText('Development controls')).toBeHidden();
});

test('storage=full refuses a save until it is switched off', async ({ page }) => {
  allowWarnings(/storage=full|disk is full/);
  await openApp(page, { query: { storage: 'full' } });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await page.getByLabel('Full name').fill('Dewi Lestari');
  await page.getByLabel('Employee ID', { exact: true }).fill('1042');

  await saveButton.click();
  await expect(page.getByText(/storage/i)).toBeVisible();
  await page.getByRole('button', { name: 'OK', exact: true }).click();

  await callDevControl(page, 'setControl', 'storage', null);
  await saveButton.click();
  await expect(page.getByText('No reports in this period')).toBeVisible();
});

test('a reload with sample=month keeps the stored data', async ({ page }) => {
  await openApp(page, { query: { sample: 'month' }, now: '2026-10-01T09:00' });
  const expectedFiles = await listStoredFiles(page, 'documents/attachments');
  // 18 reports with two photos each, and the minutes of four Wednesday meetings.
  expect(expectedFiles).toHaveLength(40);

  await openApp(page, { query: { sample: 'month' } });

  expect(await listStoredFiles(page, 'documents/attachments')).toEqual(expectedFiles);
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(page.getByText(SAMPLE_NOTES[0].title, { exact: true })).toHaveCount(1);
});

test('a second tab waits until the first one closes', async ({ page, context }) => {
  await openApp(page);
  await expect(page.getByLabel('Full name')).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Another tab is open')).toBeVisible();

  await page.close();
  await expect(secondPage.getByLabel('Full name')).toBeVisible();
});
