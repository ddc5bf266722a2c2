export const PULLED_TABLE_STATEMENTS = [
  `CREATE TABLE account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    serverUrl TEXT NOT NULL,
    databaseName TEXT NOT NULL,
    userId INTEGER NOT NULL,
    login TEXT NOT NULL,
    userName TEXT NOT NULL,
    language TEXT NOT NULL,
    isDemo INTEGER NOT NULL,
    serverProfile TEXT NOT NULL,
    lastSyncAt INTEGER
  )`,
  'CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  'CREATE TABLE stage (id INTEGER PRIMARY KEY, name TEXT NOT NULL, sequence INTEGER NOT NULL, projectIds TEXT NOT NULL)',
  `CREATE TABLE customer (
    id INTEGER PRIMARY KEY,
    commercialId INTEGER NOT NULL,
    name TEXT NOT NULL,
    phone TEXT,
    email TEXT,
    street TEXT,
    zip TEXT,
    city TEXT,
    country TEXT,
    coordinates TEXT NOT NULL
  )`,
  `CREATE TABLE task (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    projectId INTEGER,
    customerId INTEGER,
    plannedStart INTEGER,
    plannedEnd INTEGER,
    status TEXT NOT NULL,
    stage TEXT NOT NULL,
    templateId TEXT,
    removalReason TEXT,
    serverCreatedAt INTEGER,
    signature TEXT NOT NULL,
    directions TEXT,
    description TEXT
  )`,
  'CREATE INDEX taskByPlannedStart ON task (plannedStart)',
  `CREATE TABLE template (
    id TEXT NOT NULL,
    version TEXT NOT NULL,
    isCurrent INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (id, version)
  )`,
  `CREATE TABLE choiceList (
    templateId TEXT NOT NULL,
    fieldPath TEXT NOT NULL,
    choices TEXT NOT NULL,
    PRIMARY KEY (templateId, fieldPath)
  )`,
  `CREATE TABLE message (
    id INTEGER PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    authorName TEXT,
    createdAt INTEGER NOT NULL,
    body TEXT NOT NULL
  )`,
  'CREATE INDEX messageByTask ON message (taskId)',
  `CREATE TABLE document (
    id INTEGER PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    file TEXT NOT NULL,
    caption TEXT,
    createdAt INTEGER NOT NULL,
    downloadState TEXT NOT NULL
  )`,
  'CREATE INDEX documentByTask ON document (taskId)',
  `CREATE TABLE historyEntry (
    taskId TEXT PRIMARY KEY,
    commercialId INTEGER NOT NULL,
    performedAt INTEGER NOT NULL,
    name TEXT NOT NULL,
    technicianName TEXT,
    summary TEXT
  )`,
  'CREATE INDEX historyEntryByCustomer ON historyEntry (commercialId, performedAt)',
  `CREATE INDEX historyEntryByRecordId ON historyEntry (CAST(substr(taskId, instr(taskId, ',') + 1) AS INTEGER))`,
  'CREATE TABLE equipment (id INTEGER PRIMARY KEY, commercialId INTEGER NOT NULL, name TEXT NOT NULL, serial TEXT NOT NULL)',
  'CREATE INDEX equipmentByCustomer ON equipment (commercialId)',
];
