import { readCaptureTime } from './captureTime';

const TODAY = '2026-10-20';
const readValues = (pickedFile) => Object.values(readCaptureTime(pickedFile, TODAY));

test.each([
  '2026:10:16 06:30:00',
  '2026:10:16 06:30:59+07:00',
  '2026:10:16 06:30:00-11:00',
  '2026-10-16T06:30:00.123Z',
  '2026/10/16 06:30',
  '2026:10:16 06:30:00\0',
])('DateTimeOriginal %j is 06:30 on that date, whatever the file name', (exifDateTime) => {
  const fileName = 'IMG_20261019_120000.jpg';
  expect(readValues({ exifDateTime, fileName })).toEqual(['2026-10-16', '06:30']);
});

test.each([
  ['IMG-20261016-WA0003.jpg', null],
  ['IMG_20261016_0003.jpg', null],
  ['Rapat 2026-10-16 (2).jpg', null],
  ['IMG_20261016_240012.jpg', null],
  ['IMG_20261016_996012.jpg', null],
  ['Screenshot_20261016-140512.png', '14:05'],
  ['Screenshot_2026-10-16-14-05-12-123_com.whatsapp.jpg', '14:05'],
  ['Screenshot 2026-10-16 at 2.05.12\u202fPM.png', '14:05'],
  ['Screenshot 2026-10-16 at 12.05.12 AM.png', '00:05'],
  ['Gambar WhatsApp 2026-10-16 pukul 14.05.12_1a2b3c4d.jpg', '14:05'],
  ['photo_2026-10-16_14-05-12.jpg', '14:05'],
  ['signal-2026-10-16-140512.jpg', '14:05'],
  ['20261016_020512(1).heic', '02:05'],
  ['IMG20261016140512.jpg', '14:05'],
  ['IMG_20261016_140512345_HDR.jpg', '14:05'],
  ['IMG_٢٠٢٦١٠١٦_١٤٠٥١٢.jpg', '14:05'],
])('without EXIF, %s is 16 October at %s', (fileName, expectedTime) => {
  expect(readValues({ exifDateTime: null, fileName })).toEqual(['2026-10-16', expectedTime]);
});

test('a Pixel file name is converted from UTC to local time', () => {
  const utcDigits = new Date(2026, 9, 16, 6, 30).toISOString().replace(/\D/g, '');
  const fileName = `PXL_${utcDigits.slice(0, 8)}_${utcDigits.slice(8)}.jpg`;
  expect(readValues({ fileName })).toEqual(['2026-10-16', '06:30']);
});

test.each([
  [null, null],
  ['0000:00:00 00:00:00', 'IMG_0042.jpg'],
  ['    :  :     :  :  ', '1000020261016.jpg'],
  ['2026:10:21 08:00:00', 'IMG_20261021_080000.jpg'],
  ['2000:01:01 00:00:12', 'IMG_20260230_080000.jpg'],
  ['', '2026101655.jpg'],
])('DateTimeOriginal %j with file name %j gives no date', (exifDateTime, fileName) => {
  expect(readValues({ exifDateTime, fileName })).toEqual([null, null]);
});

test.each(['0000:00:00 00:00:00', '2031:01:01 08:00:00'])(
  'the file name replaces the unusable DateTimeOriginal %s',
  (exifDateTime) => {
    const fileName = 'IMG_20261020_235959.jpg';
    expect(readValues({ exifDateTime, fileName })).toEqual([TODAY, '23:59']);
  },
);
