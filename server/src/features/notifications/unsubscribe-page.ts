import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import { readMailSetting } from './unsubscribe.service.ts';

export async function renderUnsubscribePage(
  dependencies: Dependencies,
  response: Response,
  token: string,
): Promise<void> {
  const isMailEnabled = await readMailSetting(dependencies, token);
  renderPage(dependencies.config, response, 'unsubscribe', { isMailEnabled });
}

export function createUnsubscribePageErrorSender(config: Config): ErrorSender {
  return (response, { code }) =>
    renderPage(config, response, 'unsubscribe-failed', {
      isLinkInvalid: code === 'not_found' || code === 'invalid_input',
    });
}
