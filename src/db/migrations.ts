import type { SqliteConnection } from './connection';

const RECORD = 'id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL, deletedAt TEXT, stamps TEXT';

/** Each entry takes the database one version up. Released entries never change. */
const MIGRATIONS = [
  `
  CREATE TABLE user (${RECORD}, name TEXT, phone TEXT, voiceAssistant INTEGER, searchText TEXT);

  CREATE TABLE farm (${RECORD}, ownerId TEXT, adviserId TEXT, name TEXT, lat REAL, lng REAL,
    crop TEXT, hectares REAL, contactName TEXT, contactPhone TEXT, createdAt TEXT, seal TEXT,
    searchText TEXT);
  CREATE INDEX farmByName ON farm (searchText, id);

  CREATE TABLE plot (${RECORD}, farmId TEXT, name TEXT, hectares REAL, crop TEXT);
  CREATE INDEX plotByFarm ON plot (farmId);

  CREATE TABLE storehouse (${RECORD}, farmId TEXT, name TEXT, notes TEXT);
  CREATE INDEX storehouseByFarm ON storehouse (farmId);

  CREATE TABLE visit (${RECORD}, farmId TEXT, adviserId TEXT, placeId TEXT, scheduledFor TEXT,
    status TEXT, rescheduledTo TEXT, language TEXT, structuring TEXT, correctedAt TEXT,
    searchText TEXT, diagnosis TEXT, recommendations TEXT, transcript TEXT, draft TEXT);
  CREATE INDEX visitByFarm ON visit (farmId, scheduledFor);
  CREATE INDEX visitByDay ON visit (scheduledFor);
  CREATE INDEX visitToReview ON visit (status, scheduledFor) WHERE structuring IS NOT NULL;
  CREATE INDEX visitToSort ON visit (id) WHERE structuring = 'pending';
  CREATE INDEX visitByPlace ON visit (placeId) WHERE placeId IS NOT NULL;

  CREATE TABLE purchaseItem (${RECORD}, farmId TEXT, visitId TEXT, position INTEGER, product TEXT,
    quantity REAL, unit TEXT, boughtAt TEXT, searchText TEXT);
  CREATE INDEX purchaseByVisit ON purchaseItem (visitId);
  CREATE INDEX purchaseToBuy ON purchaseItem (farmId) WHERE boughtAt IS NULL;

  CREATE TABLE task (${RECORD}, farmId TEXT, visitId TEXT, placeId TEXT, title TEXT, dueDate TEXT,
    recurrence TEXT, status TEXT, reason TEXT, seriesId TEXT, previousId TEXT, dayOfMonth INTEGER);
  CREATE INDEX taskByStatus ON task (status, dueDate);
  CREATE INDEX taskByFarm ON task (farmId, dueDate);
  CREATE INDEX taskByFarmStatus ON task (farmId, status, dueDate);
  CREATE INDEX taskByDay ON task (dueDate);
  CREATE INDEX taskByVisit ON task (visitId) WHERE visitId IS NOT NULL;
  CREATE INDEX taskByPlace ON task (placeId) WHERE placeId IS NOT NULL;

  CREATE TABLE photo (${RECORD}, farmId TEXT, uploaderId TEXT, placeId TEXT, tags TEXT, note TEXT,
    remoteUrl TEXT, takenAt TEXT, fileName TEXT);
  CREATE INDEX photoByFarm ON photo (farmId, takenAt);
  CREATE INDEX photoByPlace ON photo (placeId) WHERE placeId IS NOT NULL;

  CREATE TABLE pendingChange (position INTEGER PRIMARY KEY, id TEXT NOT NULL,
    actionId TEXT NOT NULL, entity TEXT NOT NULL, recordId TEXT NOT NULL, isCreate INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0, problem TEXT, basis TEXT, payload TEXT NOT NULL);
  CREATE INDEX pendingByRecord ON pendingChange (recordId);

  CREATE TABLE serverCopy (recordId TEXT NOT NULL, entity TEXT NOT NULL, copy TEXT,
    PRIMARY KEY (recordId, entity));

  CREATE TABLE owedCopy (position INTEGER PRIMARY KEY, entity TEXT NOT NULL, recordId TEXT NOT NULL,
    isWaiting INTEGER NOT NULL DEFAULT 0, copy TEXT NOT NULL);

  CREATE TABLE photoUpload (id TEXT PRIMARY KEY NOT NULL, farmId TEXT NOT NULL, placeId TEXT,
    tags TEXT NOT NULL, note TEXT, takenAt TEXT NOT NULL, fileName TEXT NOT NULL,
    uploadState TEXT NOT NULL DEFAULT 'queued', attempts INTEGER NOT NULL DEFAULT 0, retryAt TEXT,
    problem TEXT);

  CREATE TABLE scratch (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `,
  `
  DROP INDEX purchaseToBuy;
  CREATE INDEX purchaseByBought ON purchaseItem (boughtAt);

  DROP INDEX visitToReview;
  CREATE INDEX visitToConfirm ON visit (status, scheduledFor) WHERE structuring IS NOT NULL
    AND (status = 'scheduled' OR structuring <> 'ready' OR draft ->> 'unconfirmed');

  DROP INDEX taskByFarm;

  -- An empty layer of edits keeps a visit among those that wait, as the older mark did.
  INSERT OR IGNORE INTO scratch
    SELECT replace(key, 'correction/', 'review/'), '{"added":[],"changed":{},"removed":[]}'
    FROM scratch WHERE key LIKE 'correction/%';
  DELETE FROM scratch WHERE key LIKE 'correction/%';
  `,
];

export class NewerLogbookError extends Error {
  constructor() {
    super('This logbook was saved by a newer version of the app. Update the app to open it.');
  }
}

export async function migrate(connection: SqliteConnection): Promise<void> {
  const [row] = (await connection.run('PRAGMA user_version', [])).rows;
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) throw new NewerLogbookError();
  for (let next = version; next < MIGRATIONS.length; next++) {
    // A failure leaves the transaction open, and closing the connection rolls it back.
    await connection.exec(`BEGIN; ${MIGRATIONS[next]} PRAGMA user_version = ${next + 1}; COMMIT;`);
  }
}
