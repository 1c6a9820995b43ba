import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import Handlebars from 'handlebars';

const VIEWS_DIRECTORY = new URL('../views/', import.meta.url);

/** `path` is relative to `views/`. */
export function compileTemplate(
  path: string,
  options?: CompileOptions,
): Handlebars.TemplateDelegate {
  return Handlebars.compile(readFileSync(new URL(path, VIEWS_DIRECTORY), 'utf8'), options);
}

/** Compiles each template in `views/<directoryName>`, keyed by its name without the extension. */
export function compileTemplates(
  directoryName: string,
): Record<string, Handlebars.TemplateDelegate> {
  return Object.fromEntries(
    readdirSync(new URL(directoryName, VIEWS_DIRECTORY)).map((fileName) => [
      basename(fileName, '.hbs'),
      compileTemplate(`${directoryName}/${fileName}`),
    ]),
  );
}
