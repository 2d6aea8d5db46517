import {lightColors as colors} from '../../../theme/colors';

/** Escapes every other character, so that `text` can end neither the string nor the style element. */
function quoteCssString(text: string): string {
  const escapeCharacter = (character: string): string =>
    `\\${character.codePointAt(0)?.toString(16)} `;
  return `"${text.replace(/[^A-Za-z0-9]/gu, escapeCharacter)}"`;
}

/**
 * Uses system fonts and no resource, so it prints offline. iOS takes the page size and margins from
 * the print call, and prints no margin boxes.
 */
export function buildPrintStyles(footerText: string): string {
  const fontFamily = `-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif`;
  const footerStyle = `font: 9px ${fontFamily}; color: ${colors.textSecondary};`;
  return `
@page {
  size: A4;
  margin: 48pt;
  @bottom-left { content: ${quoteCssString(footerText)}; ${footerStyle} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 11px/15px ${fontFamily}; font-variant-numeric: tabular-nums; color: ${colors.text}; overflow-wrap: break-word; }

.masthead { display: flex; align-items: center; padding-bottom: 12px; border-bottom: 2px solid ${colors.header}; }
.brand { flex: 1; margin-left: 10px; font-size: 16px; font-weight: 600; }
.status { padding: 4px 10px; border: 1.5px solid; border-radius: 4px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; color: ${colors.warning}; }
.status.final { color: ${colors.success}; }
.subtitle { margin-top: 18px; font-size: 13px; font-weight: 600; color: ${colors.primary}; }
h1 { margin: 4px 0 6px; font-size: 26px; line-height: 31px; letter-spacing: -0.3px; }
.metadata { color: ${colors.textSecondary}; }
.metadata b { margin-right: 14px; font-weight: 600; color: ${colors.text}; }
.key-figures { display: flex; margin-top: 14px; border: 1px solid ${colors.border}; border-radius: 6px; }
.key-figure { flex: auto; padding: 10px 12px; color: ${colors.textSecondary}; }
.key-figure + .key-figure { border-left: 1px solid ${colors.border}; }
.key-figure b { font-size: 16px; line-height: 24px; color: ${colors.text}; }

.block { page-break-inside: avoid; break-inside: avoid; padding-top: 12px; }
h2 { margin: 10px 0 8px; padding-bottom: 5px; border-bottom: 1px solid ${colors.header}; font-size: 14px; line-height: 18px; }
h2 span { display: inline-block; width: 20px; color: ${colors.primary}; }
h3 { margin-bottom: 4px; font-size: 11px; }
small { font-size: 10px; font-weight: 400; color: ${colors.textSecondary}; }

table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; break-inside: avoid; }
th, td { padding: 2.5px 6px; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
th { background: ${colors.background}; font-size: 10px; font-weight: 600; color: ${colors.textSecondary}; vertical-align: bottom; }
td:first-child { min-width: 70px; overflow-wrap: anywhere; }
.figure { text-align: right; }
td + td { white-space: nowrap; }
.total td { border-top: 1.5px solid ${colors.text}; border-bottom: 0; font-weight: 700; }
.rating { display: inline-block; width: 1.6em; border-radius: 3px; font-weight: 700; text-align: center; }

.facts { display: flex; justify-content: space-between; }
.facts dl { width: 48%; }
.fact { display: flex; justify-content: space-between; padding: 2.5px 6px; border-bottom: 1px solid ${colors.border}; }
.fact dt { color: ${colors.textSecondary}; }
.fact dd { margin-left: 12px; font-weight: 600; text-align: right; }

.item { display: flex; margin-bottom: -8px; padding: 0 6px 4px; border-bottom: 1px solid ${colors.border}; }
.item-label { flex: none; width: 150px; color: ${colors.textSecondary}; }
.item p { min-width: 0; }
.notice { padding: 6px 10px; border-left: 3px solid ${colors.accent}; background: ${colors.warningTint}; }
.note { margin-top: 6px; padding: 0 6px; font-size: 10px; line-height: 14px; color: ${colors.textSecondary}; }
.note:first-child { margin-top: 0; }
`;
}
