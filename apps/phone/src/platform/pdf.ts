import { fileName, type Paperwork, printable } from '@shootday/documents';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type PdfUse = 'view' | 'share';

const PDF = 'application/pdf';
const PAPER_POINTS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
// iOS ignores the margins in a page's CSS. Android ignores these.
const margins = { top: 28, right: 28, bottom: 28, left: 28 };

function utiOf(mimeType: string): string {
  return mimeType === PDF ? 'com.adobe.pdf' : mimeType.startsWith('image/') ? 'public.image' : 'public.text';
}

/** The system's print preview is the one PDF viewer that both platforms have. */
async function present({ uri }: File, use: PdfUse, mimeType = PDF): Promise<void> {
  if (use === 'share') return shareAsync(uri, { mimeType, UTI: utiOf(mimeType) });
  // iOS rejects when the preview is closed without printing.
  await Print.printAsync({ uri }).catch((error) => {
    if (error?.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

function freshFile(name: string): File {
  // expo-file-system leaves these unescaped, and Android then refuses the file's URI.
  const file = new File(Paths.cache, name.replaceAll('[', '(').replaceAll(']', ')').replace(/[|^]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

/** A PDF that the server made. */
export async function presentPdf(url: string, title: string, use: PdfUse): Promise<void> {
  const file = freshFile(fileName(title, 'pdf'));
  await File.downloadFileAsync(url, file);
  await present(file, use);
}

/** A file that is already in hand. Only a PDF can be viewed. */
export async function presentFile(
  bytes: Uint8Array<ArrayBuffer>,
  name: string,
  use: PdfUse,
  type = PDF,
): Promise<void> {
  const file = freshFile(name);
  file.create();
  file.write(bytes);
  await present(file, use, type);
}

/** A PDF made here, for when there is no signal. */
export async function presentPaperwork(paperwork: Paperwork, use: PdfUse): Promise<void> {
  const { uri } = await Print.printToFileAsync({
    html: printable(paperwork),
    ...PAPER_POINTS[paperwork.paper],
    margins,
  });
  const file = freshFile(fileName(paperwork.title, 'pdf'));
  await new File(uri).move(file);
  await present(file, use);
}
