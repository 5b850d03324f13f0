import '@shootday/client/no-eval';
// It gives `import()` its loader.
import 'expo';

// Browsers have no service workers over plain HTTP. The shoot list says what that means.
if (!__DEV__) addEventListener('load', () => void navigator.serviceWorker?.register('/app/sw.js'));

// Before a finger's click, a browser makes up mouse events and moves the focus. Only leaving a field needs that.
addEventListener('pointerdown', (event) => {
  const isOnButton = event.pointerType === 'touch' && (event.target as Element).closest('button');
  if (isOnButton && !document.activeElement?.matches('input, textarea')) event.preventDefault();
});
