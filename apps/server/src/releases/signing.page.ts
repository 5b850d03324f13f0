import SignaturePad from 'signature_pad';

// Runs in the signer's browser, on the page that `signingPage` writes.

const PAD = { width: 800, height: 400 };
const MAX_PHOTO_SIDE = 1600;
const DRAFT = `release ${location.pathname}`;

function find<Found extends HTMLElement>(selector: string): Found {
  return document.querySelector(selector) as Found;
}

const form = find<HTMLFormElement>('form');
const typedInputs = Array.from(form.querySelectorAll<HTMLInputElement>('input[name]:not([type=checkbox])'));
const minorBox = form.querySelector<HTMLInputElement>('[name=isMinor]');
const isShown = (element: Element): boolean => !element.closest('[hidden]');

const pads = Array.from(form.querySelectorAll('canvas'), (canvas) => {
  Object.assign(canvas, PAD);
  const pad = new SignaturePad(canvas, { minWidth: 1, maxWidth: 2.5 });
  // The bitmap never changes size, so turning the phone or hiding its toolbar loses no ink.
  const scale = (by: number): void => canvas.getContext('2d')?.setTransform(by, 0, 0, by, 0, 0);
  pad.addEventListener('beginStroke', () => scale(PAD.width / canvas.offsetWidth));
  pad.addEventListener('endStroke', saveDraft);
  find(`[data-clears=${canvas.id}]`).onclick = () => {
    scale(1);
    pad.clear();
    saveDraft();
  };
  return { canvas, pad };
});

function entries(): Record<string, string | boolean> {
  const values: Record<string, string | boolean> = { isMinor: minorBox?.checked ?? false };
  for (const input of typedInputs) if (isShown(input) && input.value.trim()) values[input.name] = input.value;
  for (const { canvas, pad } of pads) if (isShown(canvas) && !pad.isEmpty()) values[canvas.id] = pad.toDataURL();
  return values;
}

function showWhatApplies(): void {
  for (const part of Array.from(form.querySelectorAll<HTMLElement>('[data-for]')))
    part.hidden = (part.dataset.for === 'minor') !== (minorBox?.checked ?? false);
}

/** A browser that forbids storage only loses the draft. */
function withStorage(use: (storage: Storage) => void): void {
  try {
    use(sessionStorage);
  } catch {}
}

function saveDraft(): void {
  withStorage((storage) => storage.setItem(DRAFT, JSON.stringify(entries())));
}

function restoreDraft(storage: Storage): void {
  const draft = JSON.parse(storage.getItem(DRAFT) ?? '{}');
  if (minorBox && draft.isMinor) minorBox.checked = true;
  for (const input of typedInputs) input.value = draft[input.name] ?? input.value;
  for (const { canvas, pad } of pads) if (draft[canvas.id]) void pad.fromDataURL(draft[canvas.id], PAD);
}

/** Scaled here, since a full-size photo may never cross a weak signal. */
async function chosenPhoto(): Promise<string | undefined> {
  const file = form.querySelector<HTMLInputElement>('#photo')?.files?.[0];
  if (!file) return undefined;
  const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
  await image.decode().catch(() => {
    find<HTMLInputElement>('#photo').value = '';
    throw new Error('The photo could not be read, so it was removed. Choose another, or sign without one.');
  });
  const shrink = Math.min(1, MAX_PHOTO_SIDE / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * shrink,
    height: image.height * shrink,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

async function submit(): Promise<void> {
  const body = JSON.stringify({
    ...entries(),
    consent: find<HTMLInputElement>('[name=consent]').checked,
    termsSha256: find('[data-terms]:not([hidden])').dataset.terms,
    deviceTime: new Date().toISOString(),
    photo: await chosenPhoto(),
  });
  const { ok, message } = await fetch(location.pathname, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  })
    .then(async (reply) => ({ ...(await reply.json()), ok: reply.ok }))
    .catch(() => ({ message: 'There is no connection. Nothing is lost: try again when you have signal.' }));
  if (!ok) throw new Error(message);
  withStorage((storage) => storage.removeItem(DRAFT));
  form.hidden = true;
  find('#thanks').textContent = message;
  find('#done').hidden = false;
  find('#done').focus();
}

withStorage(restoreDraft);
showWhatApplies();
form.addEventListener('input', saveDraft);
minorBox?.addEventListener('change', () => {
  // Other terms are now showing.
  find<HTMLInputElement>('[name=consent]').checked = false;
  showWhatApplies();
});
form.addEventListener('submit', async (event) => {
  event.preventDefault();
  const button = find<HTMLButtonElement>('#finish');
  button.disabled = true;
  find('#problem').textContent = await submit().then(
    () => '',
    (error: Error) => error.message,
  );
  button.disabled = false;
});
