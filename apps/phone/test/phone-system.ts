import { ExpoSQLite, startSqlite } from './native-sqlite';

// It would dial a development server, and Jest would never exit.
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

globalThis.expo.modules.ExpoSQLite = ExpoSQLite;
beforeAll(startSqlite);
