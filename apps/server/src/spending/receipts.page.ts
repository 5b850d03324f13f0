// Runs on a person's receipts page. The file is the request's body, so the server needs no form decoding.

const SENT = '?sent';
const form = document.querySelector('form');
const button = form?.querySelector('button');

async function problemSending(fields: FormData, file: File | undefined): Promise<string | undefined> {
  const query = new URLSearchParams(fields as unknown as Record<string, string>);
  const reply = await fetch(`${location.pathname}?${query}`, { method: 'POST', body: file }).catch(() => undefined);
  if (reply?.ok) return undefined;
  const refusal = await reply?.json().catch(() => undefined);
  return refusal?.message ?? 'It could not be sent. Check your signal, and try again.';
}

if (form && button) {
  button.disabled = false;
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    button.disabled = true;
    const problem = await problemSending(
      new FormData(form),
      form.querySelector<HTMLInputElement>('#photo')?.files?.[0],
    );
    if (!problem) return location.replace(location.pathname + SENT);
    document.getElementById('problem')?.replaceChildren(problem);
    button.disabled = false;
  });
  form.addEventListener('input', () => document.getElementById('sent')?.toggleAttribute('hidden', true));
}
document.getElementById('sent')?.toggleAttribute('hidden', location.search !== SENT);
