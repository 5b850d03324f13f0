import { type Content, type Html, html } from './html';

export interface Column<Row> {
  head: Content;
  /** Its share of the table's width, against the other columns'. */
  width: number;
  cell(row: Row): Content;
  right?: boolean;
  /** It vanishes when no row has anything for it. */
  optional?: boolean;
}

type ClassOf<Row> = (row: NoInfer<Row>) => string | false;

/** A cell that may be taller than a page is set so that it can break between lines. */
function breakable(content: Content): Html {
  const cell = html`${content}`;
  const long = cell.markup.replace(/<[^>]*>/g, '').length > 1000 || cell.markup.split('<br>').length > 30;
  return long ? html`<div class="long">${cell}</div>` : cell;
}

/** The columns that these rows need. Tables that share them line up. */
export function columnsInUse<Row>(rows: readonly Row[], columns: readonly Column<Row>[]): Column<Row>[] {
  return columns.flatMap(({ optional, ...column }) =>
    !optional || rows.some((row) => column.cell(row)) ? column : [],
  );
}

/** A ruled table whose head repeats on each page. */
export function table<Row>(
  rows: readonly Row[],
  allColumns: readonly Column<NoInfer<Row>>[],
  classOf?: ClassOf<Row>,
): Html {
  const columns = columnsInUse(rows, allColumns);
  const whole = columns.reduce((total, { width }) => total + width, 0);
  const align = ({ right }: Column<Row>): Content => right && html` class="right"`;
  const heads = columns.map(
    (column) =>
      html`<th${align(column)} style="width:${((100 * column.width) / whole).toFixed(2)}%">${column.head}</th>`,
  );
  const body = rows.map(
    (row) =>
      html`<tr${classOf?.(row) && html` class="${classOf(row)}"`}>${columns.map((column) => html`<td${align(column)}>${breakable(column.cell(row))}</td>`)}</tr>`,
  );
  return html`<table><thead><tr>${heads}</tr></thead><tbody>${body}</tbody></table>`;
}

/** A box under a heading, both on one page. */
export function section(heading: string, box: Content): Html {
  return html`<div class="together"><h2>${heading}</h2>${box}</div>`;
}

const ROWS_KEPT_TOGETHER = 12;

/** A table under a heading. With no rows it vanishes, and a short one stays on one page. */
export function tableSection<Row>(
  heading: string,
  rows: readonly Row[],
  columns: readonly Column<NoInfer<Row>>[],
  classOf?: ClassOf<Row>,
): Content {
  return (
    rows.length > 0 &&
    html`<div class="${rows.length <= ROWS_KEPT_TOGETHER ? 'together' : 'running'}"><h2>${heading}</h2>${table(rows, columns, classOf)}</div>`
  );
}

/** A row of boxes, each with a label and a large figure. */
export function figures(boxes: readonly (readonly [label: string, figure: Content])[]): Html {
  const cells = boxes.map(
    ([label, figure]) =>
      html`<td><p class="label">${label}</p><p class="figure">${figure === '' ? '–' : figure}</p></td>`,
  );
  return html`<table><tbody><tr>${cells}</tr></tbody></table>`;
}

/** Labels with their values beside them. One without a value is left out. */
export function factTable(facts: readonly (readonly [label: string, value: Content])[]): Html {
  const rows = facts.map(
    ([label, value]) =>
      !!value && html`<tr><th style="width:26%">${label}</th><td style="width:74%">${value}</td></tr>`,
  );
  return html`<table><tbody>${rows}</tbody></table>`;
}
