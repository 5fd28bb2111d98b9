import escapeHtml from 'escape-html';
import type { Operator } from '../settings.js';
import { renderSupportLink } from './pageLayout.js';

export function renderDeleteAccountContent(operator: Operator): string {
  return `
    <p><b>Deleting your Relay Five account doesn't stop store billing.</b> First cancel your
    subscription in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>

    <h2>In the app</h2>
    <ol>
      <li>Open the You tab, or the Membership screen if you aren't a member.</li>
      <li>Choose Delete account.</li>
      <li>Type DELETE and confirm.</li>
    </ol>

    <h2>Without the app</h2>
    <p>Write to ${escapeHtml(operator.name)} at ${renderSupportLink(operator)} from the email address
    that you sign in with. If you use Apple's Hide My Email, include that address. We confirm the
    request by email and then delete the account.</p>

    <h2>What is deleted</h2>
    <p>Your profile, email address, runs, scores and membership record are removed at once, and your
    slot on the team becomes empty. This can't be undone. Copies in backups are erased within 30
    days. Past team totals remain, with nothing that identifies you.</p>`;
}
