import {getInitials} from './initials';

it.each([
  ['Ingrid Solberg', 'IS'],
  ['maría de la cruz', 'MC'],
  ['Suharto', 'S'],
  ['Øystein (Chief)', 'ØC'],
  ['𠮷田 太郎', '𠮷太'],
  ['⚓ Omar', 'O'],
])('returns the initials of %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
