import './src/platform/set-up';
import './src/platform/start';
// In a browser, the rules start up while the screens are still arriving.
import '@shootday/core';
