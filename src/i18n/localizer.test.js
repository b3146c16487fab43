import { ENGLISH_MESSAGES } from './en';
import { INDONESIAN_MESSAGES } from './id';
import { createLocalizer, resolveLanguage } from './localizer';
import { ErrorCode } from '../domain/errors';
import { getPeriod } from '../domain/periods';

/** Replaces each message of `table` with its sorted placeholders. */
function extractPlaceholders(table) {
  if (typeof table === 'string') {
    return [...new Set(table.match(/\{\w+\}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(table).map(([key, entry]) => [key, extractPlaceholders(entry)]),
  );
}

test('both string tables have the same keys and placeholders', () => {
  expect(extractPlaceholders(INDONESIAN_MESSAGES)).toEqual(extractPlaceholders(ENGLISH_MESSAGES));
});

test('each error code has exactly one message', () => {
  expect(Object.keys(ENGLISH_MESSAGES.errors).sort()).toEqual(Object.keys(ErrorCode).sort());
});

test.each([
  ['system', ['id', 'en'], 'id'],
  ['system', ['jv', 'id'], 'id'],
  ['system', ['fr'], 'en'],
  ['en', ['id'], 'en'],
])('the setting %s on a %j device gives %s', (setting, deviceCodes, expectedLanguage) => {
  expect(resolveLanguage(setting, deviceCodes)).toBe(expectedLanguage);
});

test.each([
  ['formatDuration', [150], '2 h 30 m', '2 jam 30 mnt'],
  ['formatDuration', [176 * 60], '176 h', '176 jam'],
  ['formatNumber', [1234567.25], '1,234,567.25', '1.234.567,25'],
  ['formatFileSize', [1_850_000], '1.9 MB', '1,9 MB'],
  ['formatFileSize', [10], '1 KB', '1 KB'],
  ['formatQuantity', [{ outputQty: 0, outputUnit: 'kg' }], '0 kg', '0 kg'],
  ['formatDate', ['2026-08-17', 'full'], 'Monday, 17 August 2026', 'Senin, 17 Agustus 2026'],
  ['formatPeriod', [getPeriod('week', '2026-10-01')], '28 Sep – 4 Oct 2026', '28 Sep – 4 Okt 2026'],
  [
    'formatPeriod',
    [getPeriod('month', '2027-01-08', 21)],
    '21 Dec 2026 – 20 Jan 2027',
    '21 Des 2026 – 20 Jan 2027',
  ],
  [
    'formatPeriod',
    [getPeriod('quarter', '2026-10-01')],
    'Quarter 4, 2026',
    'Triwulan IV Tahun 2026',
  ],
  ['formatWeekday', [7, 'wide'], 'Sunday', 'Minggu'],
  ['translateMessage', ['common.blockCount', { count: 1 }], '1 block', '1 kegiatan'],
  ['translateMessage', ['common.blockCount', { count: 2000 }], '2,000 blocks', '2.000 kegiatan'],
])('%s(...%j)', (functionName, parameters, expectedEnglish, expectedIndonesian) => {
  expect(createLocalizer('en')[functionName](...parameters)).toBe(expectedEnglish);
  expect(createLocalizer('id')[functionName](...parameters)).toBe(expectedIndonesian);
});

test('a placeholder value is inserted literally', () => {
  const message = createLocalizer('en').translateMessage('common.savedAs', {
    fileName: '$& {count}',
  });

  expect(message).toBe('Saved as $& {count}');
});
