import { updateRow } from './statements';

const COLUMNS = [
  'defaultTemplateId',
  'adsFreeUntil',
  'nonPersonalizedAds',
  'schemaVersion',
  'themeMode',
  'language',
  'paperSize',
  'maxPdfBytes',
  'workingDays',
  'reminderEnabled',
  'reminderTime',
  'lastBackupAt',
];

function encodeValue(value) {
  if (Array.isArray(value)) {
    return JSON.stringify(value);
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

export function createSettingsRepository(executor) {
  async function getSettings() {
    const [row] = await executor.selectRows(`SELECT ${COLUMNS} FROM settings`);
    return {
      ...row,
      nonPersonalizedAds: row.nonPersonalizedAds === 1,
      reminderEnabled: row.reminderEnabled === 1,
      workingDays: JSON.parse(row.workingDays),
    };
  }

  function updateSettings(changes) {
    const entries = Object.entries(changes).map(([name, value]) => [name, encodeValue(value)]);
    const row = { ...Object.fromEntries(entries), singleton: 1 };
    return updateRow(executor, 'settings', COLUMNS, row, 'singleton');
  }

  return { getSettings, updateSettings };
}
