import escapeHtml from 'escape-html';
import { renderPage } from './pageLayout.js';

export function renderReturnToAppPage(appUrl: string): string {
  return renderPage(
    'Return to Relay Five',
    `<p>Tap Continue to go back to the app.</p>
     <a class="button" href="${escapeHtml(appUrl)}">Continue</a>`,
  );
}
