import { createRequire } from 'node:module';
import path from 'node:path';
import { SERVER_DIRECTORY } from './paths';

/** Loads a package that only the server depends on. */
export const requireServerPackage = createRequire(path.join(SERVER_DIRECTORY, 'package.json'));
