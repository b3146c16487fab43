import { Database } from 'node-sqlite3-wasm';

import { createCodedError } from '../createCodedError';

/**
 * Models expo-sqlite's native module, on which the library's own JavaScript runs. `openedPaths`
 * lists the path of each open.
 */
function createSqliteModule() {
  const databasesByPath = new Map();
  const openedPaths = [];

  class NativeDatabase {
    constructor(databasePath) {
      openedPaths.push(databasePath);
      // Android shares the native object, and closes it when either wrapper is collected.
      this.database = databasesByPath.get(databasePath);
      this.database?.close();
      this.database ??= new Database();
      databasesByPath.set(databasePath, this.database);
    }

    async initAsync() {}

    async execAsync(sql) {
      this.database.exec(sql);
    }

    async prepareAsync(nativeStatement, sql) {
      nativeStatement.sql = sql;
    }
  }

  class NativeStatement {
    async runAsync({ database }, parametersByIndex) {
      try {
        this.rows = database.all(this.sql, Object.values(parametersByIndex));
      } catch (error) {
        throw createCodedError('ERR_INTERNAL_SQLITE_ERROR', `Error code : ${error.message}`);
      }
      const { changes } = database.get('SELECT changes() AS changes');
      return { changes, firstRowValues: Object.values(this.rows[0] ?? {}) };
    }

    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
    getAllAsync = async () => this.rows.slice(1).map(Object.values);
    finalizeAsync = async () => {};
  }

  return {
    NativeDatabase,
    NativeStatement,
    openedPaths,
    // `SQLite` in the document directory of expo-file-system's mock.
    defaultDatabaseDirectory: '/mock/document/SQLite',
    ensureDatabasePathExistsAsync: jest.fn(),
  };
}

/** A `jest.mock` factory for the `expo` package, through which expo-sqlite gets that module. */
export function createExpoWithSqlite() {
  const expo = jest.requireActual('expo');
  const sqliteModule = createSqliteModule();
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ExpoSQLite' ? sqliteModule : expo.requireNativeModule(name),
  };
}
