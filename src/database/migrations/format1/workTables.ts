export const WORK_TABLE_STATEMENTS = [
  `CREATE TABLE timeEntry (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    serverId INTEGER,
    startedAt INTEGER,
    startUptimeMs REAL,
    isRunning INTEGER NOT NULL,
    date TEXT NOT NULL,
    hours REAL NOT NULL,
    description TEXT,
    isTravel INTEGER NOT NULL
  )`,
  'CREATE INDEX timeEntryByTask ON timeEntry (taskId)',
  'CREATE INDEX timeEntryByDate ON timeEntry (date)',
  'CREATE UNIQUE INDEX singleRunningTimeEntry ON timeEntry (isRunning) WHERE isRunning = 1',
  `CREATE TABLE worksheet (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    templateId TEXT NOT NULL,
    templateVersion TEXT,
    fieldValues TEXT NOT NULL
  )`,
  'CREATE INDEX worksheetByTask ON worksheet (taskId)',
  `CREATE TABLE worksheetRow (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    serverId INTEGER,
    worksheetId TEXT NOT NULL,
    fieldKey TEXT NOT NULL,
    fieldValues TEXT NOT NULL
  )`,
  'CREATE INDEX worksheetRowByTask ON worksheetRow (taskId)',
  'CREATE TABLE signature (taskId TEXT PRIMARY KEY REFERENCES task ON DELETE CASCADE, content TEXT NOT NULL)',
  `CREATE TABLE attachment (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    serverId INTEGER,
    kind TEXT NOT NULL,
    file TEXT NOT NULL,
    caption TEXT,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX attachmentByTask ON attachment (taskId)',
  `CREATE TABLE note (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    serverId INTEGER,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX noteByTask ON note (taskId)',
  `CREATE TABLE partLine (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    kind TEXT NOT NULL,
    productId INTEGER,
    name TEXT,
    freeTextReference TEXT,
    lot TEXT,
    serial TEXT,
    quantity REAL NOT NULL,
    route TEXT,
    pushedValues TEXT NOT NULL,
    orderedQuantity REAL NOT NULL,
    quantityAttempt TEXT NOT NULL,
    noteId TEXT,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX partLineByTask ON partLine (taskId)',
  `CREATE TABLE uncertainOrderQuantity (
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    productId INTEGER NOT NULL,
    PRIMARY KEY (taskId, productId)
  )`,
];
