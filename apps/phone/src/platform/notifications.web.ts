import type { Notifier, Permission } from './notifier';

// Phones' browsers show notifications only through a service worker, and so only over HTTPS.
const available = 'Notification' in window && 'serviceWorker' in navigator;
const named = (permission: NotificationPermission): Permission =>
  permission === 'default' ? 'undetermined' : permission;

export const notifier: Notifier = {
  permission: async () => (available ? named(Notification.permission) : 'denied'),
  requestPermission: async () => (available ? named(await Notification.requestPermission()) : 'denied'),
  async raise({ id, title, body, path }) {
    if (!available || Notification.permission !== 'granted') return;
    await (await navigator.serviceWorker.ready).showNotification(title, {
      body,
      tag: id,
      silent: true,
      data: { path },
    });
  },
  onTap(listener) {
    const open = ({ data }: MessageEvent): void => void (data?.open && listener(data.open));
    navigator.serviceWorker?.addEventListener('message', open);
    return () => navigator.serviceWorker?.removeEventListener('message', open);
  },
};
