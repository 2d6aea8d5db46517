import type {CiiRating} from '../../../../core/cii/ciiSchemas';
import {parseUtc} from '../../../../core/common/time';
import {formatCii, formatNumber, formatShare, formatTonnes} from '../../../utils/numberFormat';
import {formatExactNumber} from '../../resultTexts/exactNumber';

/** The PDF prints `text`, and the CSV holds the unrounded `rawValue`. */
export interface FormattedCell {
  rawValue: number | string | null;
  text: string;
  /** Prints `text` on the rating's colour. */
  rating?: CiiRating;
}

/** Null is a missing value: a dash in the PDF and an empty field in the CSV. */
export type Cell = FormattedCell | string | null;

export interface Fact {
  label: string;
  cell: Cell;
  unit?: string;
}

export interface TableBlock {
  kind: 'table';
  title?: string;
  headers: Cell[];
  /** The number of leading columns that hold text. The others are right-aligned. Defaults to 1. */
  textColumnCount?: number;
  rows: Cell[][];
  totalRow?: Cell[];
}

export interface FactsBlock {
  kind: 'facts';
  title?: string;
  facts: Fact[];
}

export interface ListBlock {
  kind: 'list';
  items: {label: string; title: string; message: string}[];
}

export interface NoteBlock {
  kind: 'note';
  /** A note with a title is highlighted. One without is small print. */
  title?: string;
  message: string;
}

export type Block = TableBlock | FactsBlock | ListBlock | NoteBlock;

export interface Section {
  title: string;
  blocks: Block[];
}

/** The content of a summary. Its PDF and its CSV are both rendered from this, so they agree. */
export interface ExportDocument {
  fileBaseName: string;
  title: string;
  subtitle: string;
  status: {label: string; isFinal: boolean};
  /** Identifies a loose page. */
  footerText: string;
  metadata: Fact[];
  notes: NoteBlock[];
  keyFigures: Fact[];
  sections: Section[];
}

export function buildNumberCell(
  value: number | null,
  formatValue: (value: number) => string = formatNumber,
): Cell {
  return value === null ? null : {rawValue: value, text: formatValue(value)};
}

export function buildTonnesCell(tonnes: number | null): Cell {
  return buildNumberCell(tonnes, formatTonnes);
}

export function buildShareCell(fraction: number): Cell {
  return buildNumberCell(fraction, formatShare);
}

export function buildCiiCell(cii: number | null): Cell {
  return buildNumberCell(cii, formatCii);
}

/** Prints the UTC date. The CSV also has the time, in a form that spreadsheets read as a date. */
export function buildDateCell(time: string | null): Cell {
  if (time === null) {
    return null;
  }
  const date = parseUtc(time);
  return {rawValue: date.format('YYYY-MM-DD HH:mm:ss'), text: date.format('D MMM YYYY')};
}

/** For an input of a formula, which is printed in full. */
export function buildFactorCell(factor: number, minDecimalCount = 0): Cell {
  return buildNumberCell(factor, value => formatExactNumber(value, minDecimalCount));
}

export function buildRatingCell(rating: CiiRating | null): Cell {
  return rating && {rawValue: rating, text: rating, rating};
}

/** Returns no block for a `text` of null or false. */
export function buildNotes(...texts: (Omit<NoteBlock, 'kind'> | null | false)[]): NoteBlock[] {
  return texts.flatMap(text => (text ? [{kind: 'note', ...text}] : []));
}
