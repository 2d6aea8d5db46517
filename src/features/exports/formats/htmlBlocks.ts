import escapeHtml from 'escape-html';

import type {Block, Cell, Fact, FactsBlock, NoteBlock, TableBlock} from './exportDocument';
import {ratingColors} from '../../../theme/colors';

/** WebKit does not repeat a table's header on the next page, so a long table is split into pages. */
const MAX_ROWS_PER_TABLE = 38;

function renderCell(cell: Cell): string {
  if (cell === null || typeof cell === 'string') {
    return escapeHtml(cell ?? '—');
  }
  if (!cell.rating) {
    return escapeHtml(cell.text);
  }
  const {background, letter} = ratingColors[cell.rating];
  return `<span class="rating" style="background:${background};color:${letter}">${escapeHtml(cell.text)}</span>`;
}

export function renderFactValue({cell, unit}: Fact): string {
  const hasUnit = cell !== null && unit !== undefined;
  return renderCell(cell) + (hasUnit ? ` <small>${escapeHtml(unit)}</small>` : '');
}

function renderTitle(title: string | undefined): string {
  return title === undefined ? '' : `<h3>${escapeHtml(title)}</h3>`;
}

function renderTables(table: TableBlock): string[] {
  const {title, headers, textColumnCount = 1, rows, totalRow} = table;

  function renderCells(tagName: 'th' | 'td', cells: readonly Cell[]): string {
    return cells
      .map((cell, index) => {
        const attributes = index < textColumnCount ? '' : ' class="figure"';
        return `<${tagName}${attributes}>${renderCell(cell)}</${tagName}>`;
      })
      .join('');
  }

  const head = `<thead><tr>${renderCells('th', headers)}</tr></thead>`;
  const tableCount = Math.max(1, Math.ceil(rows.length / MAX_ROWS_PER_TABLE));
  return Array.from({length: tableCount}, (_, index) => {
    const body = rows
      .slice(index * MAX_ROWS_PER_TABLE, (index + 1) * MAX_ROWS_PER_TABLE)
      .map(row => `<tr>${renderCells('td', row)}</tr>`);
    if (totalRow && index === tableCount - 1) {
      body.push(`<tr class="total">${renderCells('td', totalRow)}</tr>`);
    }
    const heading = index === 0 ? renderTitle(title) : '';
    return `${heading}<table>${head}<tbody>${body.join('')}</tbody></table>`;
  });
}

function renderFacts({title, facts}: FactsBlock): string {
  const items = facts.map(
    fact =>
      `<div class="fact"><dt>${escapeHtml(fact.label)}</dt> <dd>${renderFactValue(fact)}</dd></div>`,
  );
  const rowCount = Math.ceil(items.length / 2);
  const columns = [items.slice(0, rowCount), items.slice(rowCount)].map(
    column => `<dl>${column.join('')}</dl>`,
  );
  return `${renderTitle(title)}<div class="facts">${columns.join('')}</div>`;
}

export function renderNote({title, message}: NoteBlock): string {
  return title === undefined
    ? `<p class="note">${escapeHtml(message)}</p>`
    : `<p class="notice"><b>${escapeHtml(title)}.</b> ${escapeHtml(message)}</p>`;
}

function renderBlock(block: Block): string[] {
  switch (block.kind) {
    case 'table':
      return renderTables(block);
    case 'facts':
      return [renderFacts(block)];
    case 'note':
      return [renderNote(block)];
    case 'list':
      return block.items.map(
        ({label, title, message}) =>
          `<div class="item"><div class="item-label">${escapeHtml(label)}</div>` +
          `<p><b>${escapeHtml(title)}.</b> ${escapeHtml(message)}</p></div>`,
      );
  }
}

/** Returns HTML fragments between which a page may break. Small print joins the fragment above it. */
export function renderFragments(blocks: readonly Block[]): string[] {
  const fragments: string[] = [];
  for (const block of blocks) {
    if (block.kind === 'note' && block.title === undefined) {
      fragments.push((fragments.pop() ?? '') + renderNote(block));
    } else {
      fragments.push(...renderBlock(block));
    }
  }
  return fragments;
}
