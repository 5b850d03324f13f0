export const SQLITE_FORMAT = 1;

export const SQLITE_SCHEMA = `
  CREATE TABLE IF NOT EXISTS shelves (shelf TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (shelf, key));
  PRAGMA user_version = ${SQLITE_FORMAT};
`;
