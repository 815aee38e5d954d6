import type { Db } from './db/tables';
import type { FileStore } from './photos/files';
import type { Settings } from './settings';

/** What the routes and the operator's commands work with. */
export type Services = {
  db: Db;
  files: FileStore;
  settings: Settings;
  /** Milliseconds since 1970. */
  clock: () => number;
};
