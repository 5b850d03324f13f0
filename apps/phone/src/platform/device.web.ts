export { browserPlatform as platform, TWELVE_HOUR } from '@shootday/client/browser';

export const servedFrom: string | undefined = location.origin;

export const reopensOffline: boolean = isSecureContext;

// Only Apple's browsers have `standalone`, and a Mac has no touch screen.
export const inIosBrowserTab: boolean =
  'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;
