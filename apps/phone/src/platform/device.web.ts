export { browserPlatform as platform, TWELVE_HOUR } from '@shootday/client/browser';

export const servedFrom: string | undefined = location.origin;

export const reopensOffline: boolean = isSecureContext;
