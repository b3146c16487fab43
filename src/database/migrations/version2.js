import { getTaskKey } from '../../domain/blocks';
import { splitIntoChunks } from '../../utils/collections';
import { listSearchWords } from '../../utils/searchText';
import { MAX_ROWS_PER_STATEMENT } from '../statements';

const SCHEMA_CHANGES = `
  ALTER TABLE profile ADD rank TEXT NOT NULL DEFAULT '';
  ALTER TABLE profile ADD idLabel TEXT NOT NULL DEFAULT '';

  ALTER TABLE settings RENAME TO version1Settings;
  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  INSERT INTO settings
    SELECT 'defaultTemplateId', json_quote(defaultTemplateId) FROM version1Settings UNION ALL
    SELECT 'adsFreeUntil', json_quote(adsFreeUntil) FROM version1Settings UNION ALL
    SELECT 'nonPersonalizedAds', iif(nonPersonalizedAds, 'true', 'false') FROM version1Settings UNION ALL
    SELECT 'themeMode', json_quote(themeMode) FROM version1Settings UNION ALL
    SELECT 'language', json_quote(language) FROM version1Settings UNION ALL
    SELECT 'paperSize', json_quote(paperSize) FROM version1Settings UNION ALL
    SELECT 'maxPdfBytes', json_quote(maxPdfBytes) FROM version1Settings UNION ALL
    SELECT 'workingDays', workingDays FROM version1Settings UNION ALL
    SELECT 'reminderEnabled', iif(reminderEnabled, 'true', 'false') FROM version1Settings UNION ALL
    SELECT 'reminderTime', json_quote(reminderTime) FROM version1Settings UNION ALL
    SELECT 'lastBackupAt', json_quote(lastBackupAt) FROM version1Settings;
  DROP TABLE version1Settings;

  CREATE TABLE reportFormat (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    targetQty REAL CHECK (targetQty > 0),
    targetUnit TEXT,
    isArchived INTEGER NOT NULL CHECK (isArchived IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE absences (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('sick', 'leave', 'permission', 'holiday')),
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL CHECK (endDate >= startDate),
    remark TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX absencesByEndDate ON absences (endDate);

  ALTER TABLE blocks ADD categoryId TEXT REFERENCES categories (id) ON DELETE SET NULL;
  CREATE INDEX blocksByCategory ON blocks (categoryId) WHERE categoryId IS NOT NULL;
  ALTER TABLE blocks ADD updatedAt TEXT NOT NULL DEFAULT '';
  UPDATE blocks SET updatedAt = (SELECT updatedAt FROM reports WHERE id = reportId);

  ALTER TABLE attachments ADD isFullPage INTEGER NOT NULL DEFAULT 0 CHECK (isFullPage IN (0, 1));
  ALTER TABLE attachments ADD captureDate TEXT;
  CREATE INDEX attachmentsBySize ON attachments (sizeBytes);

  ALTER TABLE editorDrafts RENAME TO version1EditorDrafts;
  CREATE TABLE editorDrafts (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    date TEXT,
    recordId TEXT,
    content TEXT NOT NULL
  ) STRICT;
  INSERT INTO editorDrafts
    SELECT kind || ':' || ifnull(date, '') || ':' || ifnull(recordId, ''), kind, date, recordId, content
    FROM version1EditorDrafts LEFT JOIN reports ON reports.id = reportId
    ORDER BY version1EditorDrafts.rowid;
  DROP TABLE version1EditorDrafts;

  CREATE TABLE backupState (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  CREATE TABLE backupEntries (
    id TEXT PRIMARY KEY,
    uri TEXT NOT NULL,
    sizeBytes INTEGER,
    referencedDigests TEXT NOT NULL
  ) STRICT;
  CREATE TABLE attachmentDigests (
    id TEXT PRIMARY KEY REFERENCES attachments (id) ON DELETE CASCADE,
    sha256 TEXT NOT NULL
  ) STRICT;
`;

// Version 1 could cut a description at a NUL character. A backup with it would not restore.
const PAD_SHORT_DESCRIPTIONS = `
  UPDATE blocks SET description = description || '.....'
  WHERE length(trim(description, char(9, 10, 13, 32, 160))) < 5`;

export async function migrateToVersion2(executor) {
  await executor.executeScript(SCHEMA_CHANGES + PAD_SHORT_DESCRIPTIONS);
  // Search columns no longer hold punctuation.
  const getSearchText = (text) => listSearchWords(text).join(' ');
  for (const [tableName, columnName, convertText] of [
    ['blocks', 'taskKey', (description) => getTaskKey({ description })],
    ['blocks', 'searchText', getSearchText],
    ['notes', 'searchText', getSearchText],
  ]) {
    const rows = await executor.selectRows(`SELECT id, ${columnName} AS text FROM ${tableName}`);
    for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_STATEMENT)) {
      await executor.executeStatement(
        `UPDATE ${tableName} SET ${columnName} = column2
         FROM (VALUES ${chunk.map(() => '(?, ?)')}) WHERE id = column1`,
        chunk.flatMap(({ id, text }) => [id, convertText(text)]),
      );
    }
  }
}
