import type { Response } from 'express';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { getLanguage } from './language.js';
import { PageContext } from './page-context.js';

/** Renders `page` in the request's language. JSX escapes every text and attribute. */
export function sendPage(response: Response, page: VNode): void {
  const state = { language: getLanguage(response.req), csrfToken: response.locals.csrfToken };
  const html = renderToString(<PageContext.Provider value={state}>{page}</PageContext.Provider>);
  response.set('Cache-Control', 'no-store').type('html').send(`<!doctype html>${html}`);
}
