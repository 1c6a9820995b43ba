import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { Response } from 'express';
import Handlebars from 'handlebars';
import type { Config } from '../config.ts';

const VIEWS_DIRECTORY = new URL('../../views/', import.meta.url);

/** Compiles each template in `views/<directoryName>`, keyed by its name without the extension. */
function compileTemplates(directoryName: string): Record<string, Handlebars.TemplateDelegate> {
  const directory = new URL(`${directoryName}/`, VIEWS_DIRECTORY);
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      basename(fileName, '.hbs'),
      Handlebars.compile(readFileSync(new URL(fileName, directory), 'utf8')),
    ]),
  );
}

const pages = compileTemplates('pages');
const partials = compileTemplates('partials');

export function renderPage(
  config: Config,
  response: Response,
  pageName: string,
  context: object,
): void {
  const template = pages[pageName];
  if (!template) throw new Error(`views/pages/${pageName}.hbs does not exist`);
  // Links omit the origin, so that a page works at every address that reaches the server.
  const basePath = new URL(config.PUBLIC_URL).pathname.replace(/\/$/, '');
  response.type('html').send(template({ ...context, basePath }, { partials }));
}
