import path from 'node:path';
import express, { type Router } from 'express';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const FONT_PACKAGES = ['geist', 'geist-mono', 'space-grotesk'];

/** Serves the hosted pages' styles and fonts, so that the dev pages look like them. */
export function createAssetRouter(): Router {
  const router = express.Router();
  router.use('/dev-assets', express.static(path.join(__dirname, 'public')));
  router.use('/dev-assets', express.static(path.join(SERVER_DIRECTORY, 'public')));
  for (const name of FONT_PACKAGES) {
    const directory = path.join(SERVER_DIRECTORY, 'node_modules/@fontsource-variable', name);
    router.use('/dev-assets/fonts', express.static(path.join(directory, 'files')));
  }
  return router;
}

/** `title` and `bodyHtml` are inserted with no escaping. */
export function renderDevPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title} · Cinérayon</title>
    <link rel="icon" href="/dev-assets/logo.png" />
    <link rel="stylesheet" href="/dev-assets/base.css" />
    <link rel="stylesheet" href="/dev-assets/dev.css" />
  </head>
  <body>
    <main>
      <p class="brand"><img src="/dev-assets/logo.png" alt="" width="32" height="32" />Cinérayon</p>
      <header>
        <p class="caption">Development only</p>
        <h1>${title}</h1>
      </header>
      ${bodyHtml}
    </main>
  </body>
</html>`;
}
