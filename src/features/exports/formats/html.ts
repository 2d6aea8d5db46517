import escapeHtml from 'escape-html';

import type {ExportDocument, Fact, Section} from './exportDocument';
import {renderFactValue, renderFragments, renderNote} from './htmlBlocks';
import {buildPrintStyles} from './printStyles';
import {lightColors} from '../../../theme/colors';

/** The shapes of assets/mark.svg, on the navy ground that they are drawn for. */
const MARK_SVG = `<svg width="36" height="36" viewBox="-12 -16 88 88" fill="none">
  <rect x="-12" y="-16" width="88" height="88" rx="18" fill="${lightColors.header}"/>
  <path d="M6 42A26 30 0 0 1 32 12M58 42A26 30 0 0 0 32 12" stroke="#5CC2E0" stroke-width="2.6" stroke-dasharray="0.01 7.6" stroke-dashoffset="1.5" stroke-linecap="round"/>
  <circle cx="32" cy="11" r="8" fill="#F5B83D"/>
  <path d="M32 25V43M3 43H61M19 52H45" stroke="#FFFFFF" stroke-width="3.4" stroke-linecap="round"/>
</svg>`;

function wrapUnbreakable(html: string): string {
  return `<div class="block">${html}</div>`;
}

/** The heading shares an element with the first fragment, because WebKit ignores `break-after: avoid`. */
function renderSection({title, blocks}: Section, sectionIndex: number): string {
  const heading = `<h2><span>${sectionIndex + 1}</span> ${escapeHtml(title)}</h2>`;
  const [firstFragment = '', ...otherFragments] = renderFragments(blocks);
  const fragments = [heading + firstFragment, ...otherFragments];
  return `<section>${fragments.map(wrapUnbreakable).join('\n')}</section>`;
}

function renderMetadata(fact: Fact): string {
  return `${escapeHtml(fact.label)} <b>${renderFactValue(fact)}</b>`;
}

function renderKeyFigures(facts: readonly Fact[]): string {
  const figures = facts.map(
    fact =>
      `<div class="key-figure"><div>${escapeHtml(fact.label)}</div> <b>${renderFactValue(fact)}</b></div>`,
  );
  return figures.length > 0 ? `<div class="key-figures">${figures.join('')}</div>` : '';
}

/** Returns a self-contained page for printing on A4. */
export function renderHtml(document: ExportDocument): string {
  const {title, subtitle, status} = document;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${title} · ${subtitle}`)}</title>
<style>${buildPrintStyles(document.footerText)}</style>
</head>
<body>
<header>
<div class="masthead">
${MARK_SVG}
<div class="brand">Noonmark</div>
<div class="status${status.isFinal ? ' final' : ''}">${escapeHtml(status.label)}</div>
</div>
<p class="subtitle">${escapeHtml(subtitle)}</p>
<h1>${escapeHtml(title)}</h1>
<p class="metadata">${document.metadata.map(renderMetadata).join(' ')}</p>
${renderKeyFigures(document.keyFigures)}
${document.notes.map(renderNote).map(wrapUnbreakable).join('\n')}
</header>
${document.sections.map(renderSection).join('\n')}
</body>
</html>`;
}
