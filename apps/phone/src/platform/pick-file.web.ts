export async function pickFile(
  mimeTypes: string[],
): Promise<{ name: string; type: string; bytes: Uint8Array } | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(),
    hidden: true,
  });
  // Safari reports a choice only from an input that is on the page.
  document.body.append(input);
  await new Promise((resolve) => {
    for (const event of ['change', 'cancel']) input.addEventListener(event, resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file && { name: file.name, type: file.type, bytes: new Uint8Array(await file.arrayBuffer()) };
}
