import { PREVIEW_DIRECTORY } from './paths';
import { waitForSuccess } from './processes/child-process';
import { spawnExpo } from './processes/expo';

const args = ['export', '--no-minify', '--platform', 'web'];
void waitForSuccess(spawnExpo(PREVIEW_DIRECTORY, args, {}, ['ignore', 'ignore', 'inherit']));
