import type { ComponentChildren, VNode } from 'preact';
import { usePage } from '../page-context.js';

interface DocumentProps {
  title: string;
  stylesheets: string[];
  bodyClass: string;
  children: ComponentChildren;
}

export function Document({ title, stylesheets, bodyClass, children }: DocumentProps): VNode {
  return (
    <html lang={usePage().language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content="#0a0a0c" media="(prefers-color-scheme: dark)" />
        <meta name="theme-color" content="#f7f7fa" media="(prefers-color-scheme: light)" />
        <title>{`${title} · Cinérayon`}</title>
        <link rel="icon" href="/assets/logo.png" />
        {['base', ...stylesheets].map((name) => (
          <link key={name} rel="stylesheet" href={`/assets/${name}.css`} />
        ))}
        <script src="/assets/page.js" />
      </head>
      <body class={bodyClass}>{children}</body>
    </html>
  );
}

export function Brand(): VNode {
  return (
    <span class="brand">
      <img src="/assets/logo.png" alt="" width={32} height={32} />
      Cinérayon
    </span>
  );
}
