import '@shootday/client/no-eval';

// Browsers have no service workers over plain HTTP. The shoot list says what that means.
if (!__DEV__) addEventListener('load', () => void navigator.serviceWorker?.register('/app/sw.js'));
