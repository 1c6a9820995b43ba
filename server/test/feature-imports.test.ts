import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { expect, it } from 'vitest';

const FEATURES_DIRECTORY = join(import.meta.dirname, '../src/features');
const RELATIVE_IMPORT_PATTERN = /(?<=(?:from |import |import\()')\.[^']+/g;

const getFeatureName = (path) => path.split(sep)[0];

/** Omits imports of `*.rules.ts`, a layer below every feature: rules import only other rules. */
function listCrossFeatureImports() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .flatMap((source) => {
      const sourceText = readFileSync(join(FEATURES_DIRECTORY, source), 'utf8');
      const specifiers = sourceText.match(RELATIVE_IMPORT_PATTERN) ?? [];
      return specifiers.map((specifier) => ({ source, target: join(dirname(source), specifier) }));
    })
    .filter(({ target }) => !target.startsWith('..') && !target.endsWith('.rules.ts'))
    .filter(({ source, target }) => getFeatureName(source) !== getFeatureName(target));
}

/** A breadth-first search for the shortest import chain that leads from `feature` back to it. */
function findImportCycle(imports, feature) {
  const chainsByFeature = new Map<string, string[]>([[feature, []]]);
  for (const [currentFeature, chain] of chainsByFeature) {
    for (const { source, target } of imports) {
      if (getFeatureName(source) !== currentFeature) continue;
      const nextFeature = getFeatureName(target);
      const nextChain = [...chain, `${source} imports ${target}`];
      if (nextFeature === feature) return nextChain;
      if (!chainsByFeature.has(nextFeature)) chainsByFeature.set(nextFeature, nextChain);
    }
  }
  return [];
}

const crossFeatureImports = listCrossFeatureImports();

it.each(readdirSync(FEATURES_DIRECTORY))('features/%s is in no import cycle', (feature) => {
  expect(findImportCycle(crossFeatureImports, feature)).toEqual([]);
});

it('names each import of a cycle', () => {
  const reverseImport = { source: 'courses/example.ts', target: 'catalogue/example.ts' };

  expect(findImportCycle([...crossFeatureImports, reverseImport], 'courses')).toEqual([
    'courses/example.ts imports catalogue/example.ts',
    expect.stringMatching(/^catalogue\/\S+ imports courses\//),
  ]);
});
