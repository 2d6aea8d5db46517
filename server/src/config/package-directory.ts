import {createRequire} from 'node:module';
import {dirname} from 'node:path';

/** The directory of package.json. Source and compiled files lie at different depths below it. */
export const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('#package.json'));
