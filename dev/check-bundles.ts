import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { waitForSuccess } from './processes/child-process';
import { spawnExpo } from './processes/expo';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
/** Everything in dev/, and everything in server/ but its pure rules. */
const FORBIDDEN_SOURCE = /^\/?(dev\/|server\/(?!.*\.rules\.ts$))/;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

async function readOutputJson<Value>(fileName: string): Promise<Value> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Value;
}

async function measureMegabytes(fileNames: string[]): Promise<string> {
  const stats = await Promise.all(
    [...new Set(fileNames)].map((name) => stat(path.join(OUTPUT_DIRECTORY, name))),
  );
  return (stats.reduce((sum, { size }) => sum + size, 0) / 1e6).toFixed(2);
}

async function checkBundle(platform: string, { bundle, assets }: PlatformExport): Promise<void> {
  const sourceMap = await readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const sources = sourceMap.sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`${platform} source map does not list /src/App.tsx`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);

  const bytecodeSize = await measureMegabytes([bundle]);
  const totalSize = await measureMegabytes([bundle, ...assets.map((asset) => asset.path)]);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/; bytecode ${bytecodeSize} MB, with assets ${totalSize} MB`,
  );
}

/** Exports the Hermes bundles of both platforms and checks which modules they contain. */
async function checkBundles(): Promise<void> {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  await waitForSuccess(
    spawnExpo(ROOT_DIRECTORY, args, { API_URL: 'https://learn.example.edu' }, [
      'ignore',
      'ignore',
      'inherit',
    ]),
  );
  const { fileMetadata } = await readOutputJson<{ fileMetadata: Record<string, PlatformExport> }>(
    'metadata.json',
  );
  for (const [platform, platformExport] of Object.entries(fileMetadata))
    await checkBundle(platform, platformExport);
}

void checkBundles();
