import { Router } from 'express';
import type { Operator } from '../settings.js';
import { renderDeleteAccountContent } from './deleteAccountPage.js';
import { renderPage } from './pageLayout.js';
import { renderPrivacyContent } from './privacyPage.js';
import { renderSupportContent } from './supportPage.js';
import { renderTermsContent } from './termsPage.js';

const PAGES = [
  { path: '/privacy', title: 'Privacy policy', renderContent: renderPrivacyContent },
  { path: '/terms', title: 'Terms of use', renderContent: renderTermsContent },
  { path: '/support', title: 'Support', renderContent: renderSupportContent },
  {
    path: '/delete-account',
    title: 'Delete your account',
    renderContent: renderDeleteAccountContent,
  },
];

/** The public pages that the app and the store listings link to. */
export function createPagesRouter(operator: Operator): Router {
  const router = Router();
  const linksHtml = PAGES.map(({ path, title }) => `<a href="${path}">${title}</a>`).join('');
  for (const { path, title, renderContent } of PAGES) {
    const html = renderPage(title, `${renderContent(operator)}<nav>${linksHtml}</nav>`);
    router.get(path, (_request, response) => {
      response.send(html);
    });
  }
  return router;
}
