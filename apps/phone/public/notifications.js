// Part of the service worker, which a browser wakes for a push or for a tap on a notification.

// Every push is shown, since Safari withdraws the permission otherwise. The server sends none that the app has shown.
addEventListener('push', (event) => {
  const { id, title, body, path } = event.data.json();
  event.waitUntil(registration.showNotification(title, { body, tag: id, silent: true, data: { path } }));
});

addEventListener('notificationclick', (event) => {
  const { path } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    clients.matchAll({ type: 'window' }).then(([app]) => {
      if (!app) return clients.openWindow(`/app/${path}`);
      app.postMessage({ open: path });
      return app.focus();
    }),
  );
});
