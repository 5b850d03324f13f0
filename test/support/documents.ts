import { strToU8, zipSync } from 'fflate';

const escaped = (text) => String(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const zipped = (files) =>
  Buffer.from(zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)]))));

/** A PDF in 10-point Courier. A page lists drawing commands and `[x, y, text, actualText?]`, in points from the top left. */
export function pdf(...pages) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, page) => `${4 + page * 2} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((texts, page) => {
      const content = texts
        .map((item) => {
          if (typeof item === 'string') return item;
          const [x, y, text, actual] = item;
          const drawn = `BT /F 10 Tf ${x} ${792 - y} Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
          const hex = actual && Buffer.from(actual, 'utf16le').swap16().toString('hex');
          return hex ? `/Span <</ActualText <feff${hex}>>> BDC ${drawn} EMC` : drawn;
        })
        .join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + page * 2} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  const offsets = objects.map((object, index) => {
    const offset = `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return offset;
  });
  const size = objects.length + 1;
  const end = `xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}trailer\n<< /Size ${size} /Root 1 0 R >>`;
  return Buffer.from(`${file}${end}\nstartxref\n${file.length}\n%%EOF`, 'latin1');
}

/** A table's texts for `pdf`, cell by cell, with its columns at `lefts`. A line break in a cell wraps it. */
export function printed(top, lefts, rows) {
  let y = top;
  return rows.flatMap((cells) => {
    const lines = cells.map((cell) => cell.split('\n'));
    const texts = lines.flatMap((cell, column) => cell.map((text, line) => [lefts[column], y + line * 12, text]));
    y += Math.max(...lines.map(({ length }) => length)) * 12 + 2;
    return texts;
  });
}

/** A Word file. A text is a paragraph, and a list of rows a table. `{ heading }` is numbered as LibreOffice does it. */
export function docx(...blocks) {
  const run = (text) => `<w:t xml:space="preserve">${escaped(text)}</w:t>`;
  const paragraph = (text) => `<w:p><w:r>${text.split('\t').map(run).join('<w:tab/>')}</w:r></w:p>`;
  const cell = (text) => `<w:tc>${text.split('\n').map(paragraph).join('')}</w:tc>`;
  const table = (rows) => `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map(cell).join('')}</w:tr>`).join('')}</w:tbl>`;
  const outline = '<w:pPr><w:pStyle w:val="H2"/><w:numPr><w:ilvl w:val="1"/><w:numId w:val="1"/></w:numPr></w:pPr>';
  const text = (block) => (block.heading ? `<w:p>${outline}<w:r>${run(block.heading)}</w:r></w:p>` : paragraph(block));
  const body = blocks.map((block) => (Array.isArray(block) ? table(block) : text(block))).join('');
  const part = (root, xml) =>
    `<w:${root} xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">${xml}</w:${root}>`;
  return zipped({
    'word/document.xml': part('document', `<w:body>${body}</w:body>`),
    'word/styles.xml': part(
      'styles',
      '<w:style w:type="paragraph" w:styleId="H2"><w:name w:val="Heading 2"/></w:style>',
    ),
    'word/numbering.xml': part(
      'numbering',
      '<w:abstractNum w:abstractNumId="1"><w:lvl w:ilvl="1"><w:numFmt w:val="none"/></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="1"/></w:num>',
    ),
  });
}

/** An OpenDocument sheet whose first row repeats in print, whose others are grouped, and which is styled to its edge. */
export function ods([headings, ...rows]) {
  function cell(value) {
    const [, hours, minutes] = /^(\d\d):(\d\d)$/.exec(value) ?? [];
    const type = hours ? `"time" office:time-value="PT${hours}H${minutes}M00S"` : '"string"';
    return `<table:table-cell office:value-type=${type}><text:p>${escaped(value)}</text:p></table:table-cell>`;
  }
  const blanks = '<table:table-cell table:style-name="ce1" table:number-columns-repeated="16000"/>';
  const row = (cells) => `<table:table-row>${cells.map(cell).join('')}${blanks}</table:table-row>`;
  return zipped({
    mimetype: 'application/vnd.oasis.opendocument.spreadsheet',
    'content.xml': `<office:document-content><office:body><office:spreadsheet><table:table table:name="Sheet">
      <table:table-header-rows>${row(headings)}</table:table-header-rows>
      <table:table-row-group>${rows.map(row).join('')}</table:table-row-group>
      <table:table-row table:number-rows-repeated="1048000">${blanks}</table:table-row>
      </table:table></office:spreadsheet></office:body></office:document-content>`,
  });
}

const cellsOf = (text) => text.split('\n').map((row) => row.split('|'));
const SCHEDULE = cellsOf(
  'Time|Scene|Set|Cast|Location\n08:00|4|Oars|1|The Boathouse\n13:00||Lunch||\n14:00|7|Jetty|1, 2|',
);
const CAST = cellsOf('ID|Artist|Character|Scenes|Call\n1|Suki Lorne|Mara|4, 7|07:00\n2|Al Roy|Teo|7|12:45');
const CREW = cellsOf('Role|Name|Call|Role|Name|Call\nDP|Yara Stoll|07:00|Gaffer|Olu Marsh|06:30\nDIT|Dov Acht|08:00');
const PLACE = ['Location: The Boathouse, 48 Tanner St', 'Parking: Behind the mill'];

/** One call sheet, as each kind of document. */
export const CALL_SHEETS = {
  DOCX: docx('Harbour Soup', ...PLACE, 'Schedule', SCHEDULE, 'Cast', CAST, 'Crew', CREW),
  PDF: pdf([
    [40, 90, 'Harbour Soup'],
    [40, 102, PLACE[0]],
    [40, 114, 'Parking: Behind the mi?', PLACE[1]],
    ...printed(160, [40, 100, 160, 300, 380], [['Schedule'], ...SCHEDULE]),
    ...printed(260, [40, 80, 200, 320, 420], [['Cast'], ...CAST]),
    ...printed(350, [40, 110, 220, 300, 380, 500], [['Crew'], ...CREW]),
  ]),
};
