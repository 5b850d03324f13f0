import { runInThisContext } from 'node:vm';
import { Platform } from 'react-native';
import { ExpoSQLite, startSqlite } from './native-sqlite';

// Stand-ins for what a phone's system provides. Tests reach their state through `phoneSystem`.
globalThis.phoneSystem = {
  keychain: new Map(),
  scheduled: new Map(),
  tasks: new Map(),
  raised: [],
  asked: 0,
  allows: true,
  openedBy: null,
  airplaneMode: false,
};
if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

// It would dial a development server, and Jest would never exit.
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
globalThis.expo.modules.ExpoSQLite = ExpoSQLite;
beforeAll(startSqlite);

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-linking', () => ({ useLinkingURL: () => globalThis.phoneSystem.openedBy }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = globalThis.phoneSystem;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => globalThis.phoneSystem.tasks.set(name, task) }));
jest.mock('expo-notifications', () => require('./notification-system').notificationSystem(globalThis.phoneSystem));

// Requests are built with React Native's own classes. Node carries them, in place of the fetch that Expo installs.
beforeAll(() => {
  const { Request, Response, Headers } = require('whatwg-fetch');
  async function fetch(...input) {
    if (globalThis.phoneSystem.airplaneMode) throw new TypeError('Network request failed');
    const { url, method, headers, _bodyInit: body } = new Request(...input);
    return runInThisContext('fetch')(url, { method, headers: [...headers], body });
  }
  Object.assign(globalThis, { Request, Response, Headers, fetch });
});
// A socket that never opens, as on a network that blocks them: sync must work by pulls alone.
globalThis.WebSocket = class {
  close() {}
};

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///printed.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => {
    const uri = require('../../../node_modules/expo-file-system/src/pathUtilities').PathUtilities.join(...parts);
    // On Android it goes to java.net.URI, which allows a path only these.
    if (/[^\w\-!.~'()*,;:$&+=/@%]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
    return { uri, create() {}, write() {}, move() {} };
  }),
}));
