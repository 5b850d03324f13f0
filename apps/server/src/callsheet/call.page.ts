// Runs on a person's call page, which also works without it.

const REFRESH_MS = 60_000;
const LINK_ENDED = [404, 410];
// Not `scroll`, which a mail scanner's script can cause. A person scrolls by one of these.
const TOUCHES = ['pointerdown', 'touchstart', 'wheel', 'keydown'];

const { saw = '', unopened } = document.getElementById('call')?.dataset ?? {};
let toReport = unopened !== undefined;

async function reportOpened({ isTrusted }: Event): Promise<void> {
  if (!isTrusted || !toReport) return;
  toReport = false;
  const request = { method: 'POST', body: new URLSearchParams({ saw }), keepalive: true };
  const reply = await fetch(`${location.pathname}/opened`, request).catch(() => undefined);
  toReport = !reply?.ok;
}

/** Keeps the page fresh without disturbing a half-typed message. A new call, or a link that has ended, reloads it whole. */
async function refresh(): Promise<void> {
  if (document.hidden) return;
  const reply = await fetch(location.pathname).catch(() => undefined);
  if (reply && LINK_ENDED.includes(reply.status)) return location.replace(location.pathname);
  if (!reply?.ok) return;
  const fresh = new DOMParser().parseFromString(await reply.text(), 'text/html');
  const call = fresh.getElementById('call');
  if (call && call.dataset.saw !== saw) return location.replace(location.pathname);
  for (const part of Array.from(fresh.querySelectorAll('[data-refreshed]'))) {
    const shown = document.getElementById(part.id);
    if (!shown?.isEqualNode(part)) shown?.replaceWith(part);
  }
}

for (const touch of TOUCHES) addEventListener(touch, reportOpened, { passive: true });
document.addEventListener('visibilitychange', refresh);
setInterval(refresh, REFRESH_MS);
