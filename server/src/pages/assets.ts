import { dirname } from 'node:path';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import express, { type Router } from 'express';

export const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

const FONT_NAMES = ['geist', 'geist-mono', 'space-grotesk'];

function getFontDirectory(name: string): string {
  const specifier = `@fontsource-variable/${name}/files/${name}-latin-wght-normal.woff2`;
  return dirname(createRequire(import.meta.url).resolve(specifier));
}

/** Serves the pages' styles, images and fonts. Mount it at `/assets`. */
export function createAssetRouter(): Router {
  const router = express.Router();
  router.use(express.static(PUBLIC_DIRECTORY, { index: false, maxAge: '10m' }));
  router.use(
    '/fonts',
    FONT_NAMES.map((name) =>
      express.static(getFontDirectory(name), {
        index: false,
        maxAge: '30d',
        // Mail clients load the email's fonts from another origin.
        setHeaders: (response) => response.set('Access-Control-Allow-Origin', '*'),
      }),
    ),
  );
  return router;
}
