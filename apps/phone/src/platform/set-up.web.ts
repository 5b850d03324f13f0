import '@shootday/client/no-eval';
// It gives `import()` its loader.
import 'expo';

// Browsers have no service workers over plain HTTP. The shoot list says what that means.
if (!__DEV__) addEventListener('load', () => void navigator.serviceWorker?.register('/app/sw.js'));

// Moving the focus redraws two buttons before a finger's click is heard. Only leaving a field needs that.
let byFinger = false;
addEventListener('pointerdown', ({ pointerType }) => {
  byFinger = pointerType === 'touch';
});
addEventListener('mousedown', (event) => {
  const isTyping = document.activeElement?.matches('input, textarea');
  if (byFinger && !isTyping && (event.target as Element).closest('button')) event.preventDefault();
});
