import { hash } from 'node:crypto';
import escapeHtml from 'escape-html';
import type { Operator } from '../settings.js';

const STYLESHEET = `
  :root { color-scheme: light dark; --page: #FAFAFA; --text: #111111; --muted: #636363;
          --outline: #E5E5E5; --link: #B04300; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #050505; --text: #F5F5F5; --muted: #A3A3A3; --outline: #2A2A2A; --link: #FF7A33; }
  }
  body { max-width: 40rem; margin: 0 auto; padding: 24px 20px 32px; background: var(--page);
         color: var(--text); font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: break-word; }
  header { font-size: 1.25rem; font-weight: 900; }
  header span, a { color: var(--link); }
  h1 { margin: 32px 0 12px; font-size: 1.75rem; font-weight: 800; line-height: 1.2; }
  h2 { margin: 32px 0 8px; font-size: 1.125rem; line-height: 1.3; }
  p, ul, ol { margin: 0 0 12px; }
  ul, ol { padding-left: 24px; }
  li { margin-bottom: 8px; }
  nav { display: flex; flex-wrap: wrap; column-gap: 20px; margin-top: 32px; padding-top: 8px;
        border-top: 1px solid var(--outline); }
  nav a { padding: 12px 0; color: var(--muted); font-size: 0.875rem; }
  .button { display: block; margin-top: 24px; padding: 14px; border-radius: 999px; background: #FF7A33;
            color: #111111; font-weight: 800; text-align: center; text-decoration: none; }
`;

/** The Content-Security-Policy source that allows the inline stylesheet. */
export const STYLESHEET_CSP_SOURCE = `'sha256-${hash('sha256', STYLESHEET, 'base64')}'`;

export function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Relay Five</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>Relay <span>Five</span></header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${contentHtml}
    </main>
  </body>
</html>`;
}

export function renderSupportLink({ supportEmail }: Operator): string {
  return `<a href="mailto:${escapeHtml(supportEmail)}">${escapeHtml(supportEmail)}</a>`;
}
