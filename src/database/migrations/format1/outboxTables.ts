export const OUTBOX_TABLE_STATEMENTS = [
  // RESTRICT: deleting a task that has unsynced work fails. AUTOINCREMENT: a push never meets a reused id.
  `CREATE TABLE outboxOperation (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    taskId TEXT NOT NULL REFERENCES task ON DELETE RESTRICT,
    operationType TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    failureCount INTEGER NOT NULL DEFAULT 0,
    nextAttemptAt INTEGER,
    rejection TEXT,
    UNIQUE (entityType, entityId)
  )`,
  'CREATE INDEX outboxOperationByTask ON outboxOperation (taskId)',
  `CREATE TABLE fieldEdit (
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    fieldKey TEXT NOT NULL,
    taskId TEXT NOT NULL,
    field TEXT NOT NULL,
    baseValue TEXT NOT NULL,
    localValue TEXT NOT NULL,
    attemptedValues TEXT NOT NULL,
    conflictingValue TEXT,
    PRIMARY KEY (entityType, entityId, fieldKey),
    FOREIGN KEY (entityType, entityId) REFERENCES outboxOperation (entityType, entityId) ON DELETE CASCADE
  )`,
  'CREATE INDEX fieldEditByTask ON fieldEdit (taskId)',
  `CREATE TABLE unansweredWrite (
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    fieldKey TEXT NOT NULL,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    field TEXT NOT NULL,
    attemptedValues TEXT NOT NULL,
    confirmedValue TEXT NOT NULL,
    PRIMARY KEY (entityType, entityId, fieldKey)
  )`,
  `CREATE TABLE unansweredCreate (
    entityId TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES task ON DELETE CASCADE,
    deletedAt INTEGER
  )`,
];
