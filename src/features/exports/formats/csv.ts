import {unparse} from 'papaparse';

import type {Block, Cell, ExportDocument, Fact} from './exportDocument';

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

/** Pads `rows` to one length. A string that Excel would run as a formula gets a leading apostrophe. */
export function encodeCsv(rows: readonly (Cell | number)[][]): string {
  const columnCount = Math.max(...rows.map(row => row.length));
  const values = rows.map(row =>
    Array.from({length: columnCount}, (_, index) => {
      const cell = row[index];
      return typeof cell === 'object' ? cell?.rawValue : cell;
    }),
  );
  return BYTE_ORDER_MARK + unparse(values, {escapeFormulae: FORMULA_PATTERN});
}

function buildFactRow({label, cell, unit}: Fact): Cell[] {
  return [label, cell, unit ?? null];
}

function buildTitleRows(title: string | undefined): Cell[][] {
  return title === undefined ? [] : [[title]];
}

function buildBlockRows(block: Block): Cell[][] {
  switch (block.kind) {
    case 'table': {
      const totalRows = block.totalRow ? [block.totalRow] : [];
      return [...buildTitleRows(block.title), block.headers, ...block.rows, ...totalRows];
    }
    case 'facts':
      return [...buildTitleRows(block.title), ...block.facts.map(buildFactRow)];
    case 'list':
      return block.items.map(({label, title, message}) => [label, title, message]);
    case 'note':
      return [[block.title ?? 'Note', block.message]];
  }
}

/** Lists the document's tables under each other, with an empty row between them. */
export function renderCsv(document: ExportDocument): string {
  const statusFact = {label: 'Status', cell: document.status.label};
  return encodeCsv([
    [document.subtitle, document.title],
    ...[statusFact, ...document.metadata, ...document.keyFigures].map(buildFactRow),
    ...document.notes.flatMap(buildBlockRows),
    ...document.sections.flatMap(({title, blocks}) => [
      [],
      [title],
      ...blocks.flatMap(block => [[], ...buildBlockRows(block)]).slice(1),
    ]),
  ]);
}
