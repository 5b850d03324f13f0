// Runs on a person's call page, which also works without it.

const REFRESH_MS = 60_000;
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

/** Keeps the schedule live without disturbing a half-typed message. A new call reloads the whole page. */
async function refresh(): Promise<void> {
  if (document.hidden) return;
  const reply = await fetch(location.pathname).catch(() => undefined);
  if (!reply?.ok) return;
  const fresh = new DOMParser().parseFromString(await reply.text(), 'text/html');
  const [call, schedule] = [fresh.getElementById('call'), fresh.getElementById('schedule')];
  if (call && call.dataset.saw !== saw) location.replace(location.pathname);
  else if (schedule) document.getElementById('schedule')?.replaceWith(schedule);
}

for (const touch of TOUCHES) addEventListener(touch, reportOpened, { passive: true });
document.addEventListener('visibilitychange', refresh);
setInterval(refresh, REFRESH_MS);
