import { join } from 'node:path';
import type { ComponentChildren, VNode } from 'preact';
import { PUBLIC_DIRECTORY } from '../pages/assets.js';
import type { Language } from '../pages/language.js';

/** Mail clients ignore CSS variables and linked stylesheets, so the tokens are inlined. */
export const EMAIL_COLORS = {
  background: '#0a0a0c',
  surface: '#131317',
  elevated: '#1d1d23',
  border: '#2a2a31',
  text: '#f3f3f5',
  secondaryText: '#a2a2ad',
  accentText: '#b3a0ff',
};

export const EMAIL_FONTS = {
  display: "'Space Grotesk', Helvetica, Arial, sans-serif",
  body: "'Geist', Helvetica, Arial, sans-serif",
  mono: "'Geist Mono', Menlo, Consolas, monospace",
};

export const LOGO_ATTACHMENT = {
  cid: 'logo',
  filename: 'cinerayon.png',
  path: join(PUBLIC_DIRECTORY, 'logo.png'),
};

function getFontFaces(publicUrl: string): string {
  return ['Space Grotesk', 'Geist', 'Geist Mono']
    .map((family) => {
      const fileName = `${family.toLowerCase().replace(' ', '-')}-latin-wght-normal.woff2`;
      const url = new URL(`/assets/fonts/${fileName}`, publicUrl);
      return `@font-face { font-family: ${family}; font-weight: 300 700; src: url(${url}); }`;
    })
    .join('\n');
}

interface EmailLayoutProps {
  language: Language;
  title: string;
  footer: string;
  /** With no address to load them from, the fonts fall back to the system's. */
  publicUrl?: string;
  children: ComponentChildren;
}

const { background, surface, border, text, secondaryText } = EMAIL_COLORS;

const styles = {
  page: { padding: '32px 16px', background, color: text, font: `15px/22px ${EMAIL_FONTS.body}` },
  column: { maxWidth: 440, margin: '0 auto' },
  brand: { margin: '0 0 20px', font: `600 19px/32px ${EMAIL_FONTS.display}` },
  logo: { marginRight: 10, verticalAlign: 'top' },
  card: { padding: 24, border: `1px solid ${border}`, borderRadius: 16, background: surface },
  footer: { margin: '20px 0 0', color: secondaryText, fontSize: 13, textAlign: 'center' },
};

export function EmailLayout(props: EmailLayoutProps): VNode {
  return (
    <html lang={props.language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>{props.title}</title>
        {props.publicUrl && <style>{getFontFaces(props.publicUrl)}</style>}
      </head>
      <body style={{ margin: 0, background }}>
        <div role="main" style={styles.page}>
          <div style={styles.column}>
            <p style={styles.brand}>
              <img
                src={`cid:${LOGO_ATTACHMENT.cid}`}
                alt=""
                width={32}
                height={32}
                style={styles.logo}
              />
              Cinérayon
            </p>
            <div style={styles.card}>{props.children}</div>
            <p style={styles.footer}>{props.footer}</p>
          </div>
        </div>
      </body>
    </html>
  );
}
