import {readFileSync} from 'node:fs';

import type {Block, ExportDocument} from './exportDocument';
import {renderHtml} from './html';

function buildDocument(text: string, blocks: Block[] = []): ExportDocument {
  const facts = [{label: text, cell: text, unit: text}];
  return {
    fileBaseName: 'summary',
    title: text,
    subtitle: text,
    status: {label: text, isFinal: false},
    footerText: text,
    metadata: facts,
    keyFigures: facts,
    notes: [{kind: 'note', title: text, message: text}],
    sections: [{title: text, blocks: [{kind: 'facts', title: text, facts}, ...blocks]}],
  };
}

describe('renderHtml', () => {
  it('escapes markup in every part of a document', () => {
    const text = '</style><i>A&B';
    const cell = {rawValue: text, text};

    const html = renderHtml(
      buildDocument(text, [
        {kind: 'table', title: text, headers: [text], rows: [[cell]], totalRow: [text]},
        {kind: 'list', items: [{label: text, title: text, message: text}]},
        {kind: 'note', message: text},
      ]),
    );

    expect(html).not.toContain('<i>');
    expect(html).toContain('<h1>&lt;/style&gt;&lt;i&gt;A&amp;B</h1>');
  });

  it('refers to no other resource', () => {
    expect(renderHtml(buildDocument('Text'))).not.toMatch(/src=|href=|url\(|@import|https?:/);
  });

  it('draws every shape of assets/mark.svg', () => {
    const shapes = readFileSync('assets/mark.svg', 'utf8')
      .replace(/<\/?svg.*>/g, '')
      .trim();

    expect(renderHtml(buildDocument('Text'))).toContain(shapes);
  });

  it('splits a long table into tables with their own header and one total', () => {
    const rows = Array.from({length: 81}, () => ['Row']);

    const html = renderHtml(
      buildDocument('Text', [{kind: 'table', headers: ['Header'], rows, totalRow: ['Total']}]),
    );

    const counts = ['>Header<', '>Row<', '>Total<'].map(text => html.split(text).length - 1);
    expect(counts).toEqual([3, 81, 1]);
  });
});
