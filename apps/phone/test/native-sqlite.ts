import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

// expo-sqlite's two native classes, over real SQLite. Databases last as long as the test file, as on a disk.
const files = new Map();
let SQL;

export async function startSqlite() {
  SQL ??= await initSqlJs();
}

function withAsyncTwins(Class) {
  for (const name of Object.getOwnPropertyNames(Class.prototype).filter((method) => method.endsWith('Sync'))) {
    Class.prototype[name.replace(/Sync$/, 'Async')] = async function (...args) {
      return this[name](...args);
    };
  }
  return Class;
}

class NativeDatabase {
  constructor(path) {
    if (!files.has(path)) files.set(path, new SQL.Database());
    this.file = files.get(path);
  }
  initSync() {}
  closeSync() {}
  execSync(source) {
    this.file.exec(source);
  }
  prepareSync(statement, source) {
    statement.prepared = this.file.prepare(source);
  }
}

class NativeStatement {
  runSync({ file }, params, blobs, asArray) {
    const values = { ...params, ...blobs };
    this.prepared.bind(asArray ? Object.values(values) : values);
    return { firstRowValues: this.stepSync() ?? [], changes: file.getRowsModified(), lastInsertRowId: 0 };
  }
  stepSync() {
    return this.prepared.step() ? this.prepared.get() : null;
  }
  getAllSync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  getColumnNamesSync() {
    return this.prepared.getColumnNames();
  }
  finalizeSync() {
    this.prepared.free();
  }
}

export const ExpoSQLite = {
  NativeDatabase: withAsyncTwins(NativeDatabase),
  NativeStatement: withAsyncTwins(NativeStatement),
  defaultDatabaseDirectory: '/phone',
  ensureDatabasePathExistsSync() {},
  async ensureDatabasePathExistsAsync() {},
};

export function putOnDisk(name, bytes) {
  const file = new SQL.Database(bytes);
  files.set(`${ExpoSQLite.defaultDatabaseDirectory}/${name}`, file);
  return file;
}
