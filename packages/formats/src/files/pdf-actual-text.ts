import { PDF, PdfArray, PdfRef, PdfStream, PdfString } from '@libpdf/core';

const SPAN = /\/Span\s*<<(.{0,2000}?)>>\s*BDC/gs;
const ACTUAL_TEXT = /\/ActualText\s*(?:<([\da-f\s]*)>|\(([ -'*-[\]-~]*)\))/i;

/**
 * Where a font draws a letter as several glyphs, or one glyph for several letters, the file spells it out in a span's
 * ActualText, which pdf.js does not report. This gives that of each span on a page that has no MCID, in order.
 */
export async function openActualTexts(bytes: Uint8Array): Promise<(page: number) => (string | undefined)[]> {
  const pdf = await PDF.load(bytes);
  const resolved = (object: unknown): unknown => (object instanceof PdfRef ? pdf.getObject(object) : object);
  return (page) => {
    const contents = resolved(pdf.getPage(page - 1)?.dict.get('Contents'));
    const source = (contents instanceof PdfArray ? [...contents].map(resolved) : [contents])
      .map((stream) => (stream instanceof PdfStream ? new TextDecoder('latin1').decode(stream.getDecodedData()) : ''))
      .join('\n');
    return [...source.matchAll(SPAN)]
      .filter(([span]) => !span.includes('/MCID'))
      .map(([span]) => {
        const [, hex, plain] = ACTUAL_TEXT.exec(span) ?? [];
        return hex === undefined ? plain : PdfString.fromHex(hex).asString();
      });
  };
}
