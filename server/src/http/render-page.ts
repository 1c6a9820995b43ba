import type { Response } from 'express';
import type { Config } from '../config.ts';
import { compileTemplates } from '../templates.ts';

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
  const { search: queryString } = new URL(response.req.originalUrl, config.PUBLIC_URL);
  response.type('html').send(template({ ...context, basePath, queryString }, { partials }));
}
