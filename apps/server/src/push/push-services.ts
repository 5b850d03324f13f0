import type { PhoneMessage } from '@shootday/core';

export interface PushServices {
  /** A browser names its own endpoint, so the server must not post to just any. */
  isWebPushEndpoint(url: URL): boolean;
  expoUrl: string;
  /** Needed only if the Expo project has turned on enhanced push security. */
  expoAccessToken?: string;
  timeout?: number;
}

export interface Push {
  deviceId: string;
  message: PhoneMessage;
  /** How long the service keeps it for a phone that is out of reach. */
  ttlSeconds: number;
}

const WEB_PUSH_HOST =
  /^((fcm|android)\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[\w.-]+\.(notify\.windows|push\.apple)\.com)$/;

export const PUBLIC_PUSH_SERVICES: PushServices = {
  isWebPushEndpoint: ({ protocol, host, username, password }) =>
    protocol === 'https:' && WEB_PUSH_HOST.test(host) && !username && !password,
  expoUrl: 'https://exp.host/--/api/v2/push',
};
