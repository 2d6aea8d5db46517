import {buildFileBaseName} from './fileName';

describe('buildFileBaseName', () => {
  it.each([
    ['Aurora Bay', 'aurora-bay-2026'],
    ['M/V Sørøy Ægir', 'm-v-soroy-aegir-2026'],
    ['../..\\a:b*c?"<>|#%', 'a-b-c-2026'],
    ['=1+1', '1-1-2026'],
    ['远洋 🚢', '2026'],
    ['x'.repeat(120), `${'x'.repeat(48)}-2026`],
  ])('turns the name %j into %j', (name, expected) => {
    expect(buildFileBaseName([name, 2026])).toBe(expected);
  });
});
