import {normalizeSearchText} from '../../../utils/textSearch';

const MAX_PART_LENGTH = 48;

/** Joins `parts` using only a–z, 0–9 and hyphens, which every file system and mail client accepts. */
export function buildFileBaseName(parts: readonly (string | number)[]): string {
  return parts
    .map(part => normalizeSearchText(String(part)).slice(0, MAX_PART_LENGTH))
    .flatMap(part => part.match(/[a-z0-9]+/g) ?? [])
    .join('-');
}
