// Part of the service worker, which is where a browser reports a tap on a notification.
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
