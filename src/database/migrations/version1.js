const SCHEMA = `
  CREATE TABLE profile (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    id TEXT NOT NULL,
    fullName TEXT NOT NULL,
    employeeId TEXT NOT NULL,
    position TEXT NOT NULL,
    unit TEXT NOT NULL,
    supervisorName TEXT NOT NULL,
    supervisorEmployeeId TEXT NOT NULL,
    supervisorPosition TEXT NOT NULL,
    city TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    defaultTemplateId TEXT NOT NULL DEFAULT 'classic'
      CHECK (defaultTemplateId IN ('classic', 'table', 'compact')),
    adsFreeUntil TEXT,
    nonPersonalizedAds INTEGER NOT NULL DEFAULT 1 CHECK (nonPersonalizedAds IN (0, 1)),
    schemaVersion INTEGER NOT NULL DEFAULT 1,
    themeMode TEXT NOT NULL DEFAULT 'system' CHECK (themeMode IN ('system', 'light', 'dark')),
    language TEXT NOT NULL DEFAULT 'system' CHECK (language IN ('system', 'en', 'id')),
    paperSize TEXT NOT NULL DEFAULT 'a4' CHECK (paperSize IN ('a4', 'f4', 'letter')),
    maxPdfBytes INTEGER DEFAULT 10000000 CHECK (maxPdfBytes > 0),
    workingDays TEXT NOT NULL DEFAULT '[1,2,3,4,5]',
    reminderEnabled INTEGER NOT NULL DEFAULT 0 CHECK (reminderEnabled IN (0, 1)),
    reminderTime TEXT NOT NULL DEFAULT '16:00',
    lastBackupAt TEXT
  ) STRICT;
  INSERT INTO settings (singleton) VALUES (1);

  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    templateId TEXT NOT NULL CHECK (templateId IN ('classic', 'table', 'compact')),
    status TEXT NOT NULL CHECK (status IN ('draft', 'final')),
    profileSnapshot TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE blocks (
    id TEXT PRIMARY KEY,
    reportId TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    startTime TEXT NOT NULL,
    endTime TEXT NOT NULL CHECK (endTime > startTime),
    description TEXT NOT NULL,
    implementationPoints TEXT NOT NULL,
    output TEXT NOT NULL,
    outputQty REAL CHECK (outputQty >= 0),
    outputUnit TEXT,
    durationMinutes INTEGER NOT NULL,
    taskKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX blocksByReport ON blocks (reportId, startTime, position, durationMinutes);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    blockId TEXT NOT NULL REFERENCES blocks (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'pdf')),
    fileName TEXT NOT NULL,
    localPath TEXT NOT NULL UNIQUE,
    mimeType TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0),
    addedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX attachmentsByBlock ON attachments (blockId);

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('typed', 'voice', 'scan')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX notesByUpdateTime ON notes (updatedAt);

  CREATE TABLE editorDrafts (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('block', 'note')),
    reportId TEXT REFERENCES reports (id) ON DELETE CASCADE,
    recordId TEXT,
    content TEXT NOT NULL
  ) STRICT;
`;

export const migrateToVersion1 = ({ executeScript }) => executeScript(SCHEMA);
