import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { exportBackup, listFiles, restoreContent } from '../../../testing/backupOperations';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { REPORT_FORMAT_DEFINITIONS } from '../../domain/reportFormat';

const SIGNATURE = [
  [
    [10, 20],
    [300, 200],
  ],
];

const createEnvironment = manageEnvironments();

async function pickImage(environment, fieldName, bytes, selectCrop) {
  environment.adapters.filePicker.getPendingPhotos = async () => [];
  environment.adapters.filePicker.pickPhotos = async () => [
    await environment.createPickedFile('image.png', bytes),
  ];
  return environment.services.reportFormatService.pickImage(fieldName, selectCrop);
}

test('a transparent logo is stored on white, and survives backup, restore and startup cleanup with the signature', async () => {
  const [phone, otherPhone] = [
    await createEnvironment(),
    await createEnvironment({ profile: null }),
  ];
  const transparentPng = await sharp({
    create: { width: 64, height: 64, channels: 4, background: '#00000000' },
  })
    .png()
    .toBuffer();
  const logoImage = await pickImage(phone, 'logoImage', transparentPng);
  const reportFormat = {
    letterheadKind: 'text',
    officeName: 'Dinas',
    logoImage,
    employeeSignature: SIGNATURE,
    appliesSignature: true,
  };
  await phone.services.reportFormatService.saveReportFormat(reportFormat);

  await restoreContent(otherPhone, (await exportBackup(phone)).text);
  const { reportFormatService } = await otherPhone.relaunchApp();

  expect(await reportFormatService.getReportFormat()).toMatchObject(reportFormat);
  expect([...new Set(await sharp(Buffer.from(logoImage, 'base64')).raw().toBuffer())]).toEqual([
    255,
  ]);
});

test('a letterhead of any detail is cropped and reduced to the stored size, and leaves no file', async () => {
  const environment = await createEnvironment();
  const raw = { width: 2000, height: 2000, channels: 1 };
  const noisePng = await sharp(randomBytes(raw.width * raw.height), { raw })
    .png()
    .toBuffer();
  const pickLetterhead = (crop) =>
    pickImage(environment, 'letterheadImage', noisePng, async () => crop);

  const base64 = await pickLetterhead({ left: 0, top: 0, width: 1, height: 0.25 });

  const { width, height } = await sharp(Buffer.from(base64, 'base64')).metadata();
  expect(width / height).toBe(4);
  expect(REPORT_FORMAT_DEFINITIONS.letterheadImage.isValid(base64)).toBe(true);
  expect(await pickLetterhead(null)).toBeNull();
  expect(listFiles(environment, 'cache')).toEqual([]);
});

test.each([
  ['logoImage', '/9j/" onerror="alert(1)'],
  ['letterheadImage', `/9j/${'A'.repeat(400_000)}`],
  ['employeeSignature', [[['0"/><script>', 1]]]],
  ['employeeSignature', [[[1, 2, 3]]]],
  ['employeeSignature', [[]]],
  ['officeName', 'Line\n'.repeat(5)],
])('%s refuses invalid value %#', (fieldName, value) => {
  expect(REPORT_FORMAT_DEFINITIONS[fieldName].isValid(value)).toBe(false);
});
