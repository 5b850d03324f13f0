import { saveFile } from '@shootday/client/browser';
import { fileName, type Paperwork, printable } from '@shootday/documents';
import ky from 'ky';

export type PdfUse = 'view' | 'share';

export async function presentPdf(url: string, title: string, use: PdfUse): Promise<void> {
  await presentFile(new Uint8Array(await ky(url).arrayBuffer()), fileName(title, 'pdf'), use);
}

export async function presentFile(
  bytes: Uint8Array<ArrayBuffer>,
  name: string,
  use: PdfUse,
  type = 'application/pdf',
): Promise<void> {
  const files = [new File([bytes], name, { type })] as const;
  if (use === 'view' || !navigator.canShare?.({ files: [...files] })) return saveFile(files[0]);
  // Safari withdraws the right to share while a slow download runs.
  await navigator
    .share({ files: [...files], title: name })
    .catch((error: DOMException) => error.name === 'AbortError' || saveFile(files[0]));
}

/** A browser makes its PDFs in the print dialog, which can also save and share them. */
export async function presentPaperwork(paperwork: Paperwork): Promise<void> {
  document.getElementById('paperwork')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'paperwork',
    title: paperwork.title,
    srcdoc: printable(paperwork),
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
