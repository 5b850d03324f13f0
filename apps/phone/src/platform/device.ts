import type { Platform } from '@shootday/client/react';
import { getRandomValues } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { openSqliteStore } from './sqlite-store';

const SESSION_KEY = 'shootday.session';
// A sign-in must not travel to another phone in a backup.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const platform: Platform = {
  loadSession: async () => JSON.parse((await SecureStore.getItemAsync(SESSION_KEY)) ?? 'null') ?? undefined,
  saveSession: (session) =>
    session
      ? SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN)
      : SecureStore.deleteItemAsync(SESSION_KEY),
  openStore: openSqliteStore,
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  onWake(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
      addNetworkStateListener(listener),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};

/** The server that the app was loaded from. An installed app has to be told. */
export const servedFrom: string | undefined = undefined;

export const reopensOffline: boolean = true;

export const inIosBrowserTab: boolean = false;

export const TWELVE_HOUR = getCalendars()[0]?.uses24hourClock === false;
