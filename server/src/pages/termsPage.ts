import escapeHtml from 'escape-html';
import type { Operator } from '../settings.js';
import { renderSupportLink } from './pageLayout.js';

export function renderTermsContent(operator: Operator): string {
  return `
    <p>These terms are between you and ${escapeHtml(operator.name)}, which runs Relay Five. You
    accept them by signing in. The <a href="/privacy">privacy policy</a> explains how we use your
    data.</p>

    <h2>The league</h2>
    <p>Relay Five scores runs that another app or a watch has saved to Apple Health or Health
    Connect. It doesn't record runs itself, and typed-in runs don't count. Teams and opponents are
    assigned automatically. A new member joins a team on a Monday, usually the next one.
    A week's results are final on the following Monday at 12:00 UTC.</p>

    <h2>Membership</h2>
    <ul>
      <li>You need a membership to take part. It is a monthly subscription through the App Store or
      Google Play, at the price shown in the app before you confirm.</li>
      <li>Eligible new members get the first two months free. Billing begins when the trial
      ends.</li>
      <li>It renews automatically unless you cancel in your store's subscription settings at least
      24 hours before the current period ends. You keep access until that period ends.</li>
      <li>Deleting the app or your account, or pausing your participation, doesn't cancel it.</li>
      <li>Apple or Google handles payments and refunds.</li>
    </ul>

    <h2>Fair play</h2>
    <p>Use one account, and submit only runs that you ran yourself. Your display name must not be
    abusive, hateful or sexual, or pretend to be someone else's. You can report a name from a
    matchup's roster, which also hides it from you. We may change a name or close an account that
    breaks these rules.</p>

    <h2>Your health</h2>
    <p>Scores and suggested runs are not medical or training advice. You decide whether, where and
    how hard to run. If you are unsure, ask a doctor first.</p>

    <h2>The service</h2>
    <p>We can't promise that Relay Five is always available, or that your phone passes on every run
    in time. As far as the law allows, we provide it as it is and are not liable for indirect loss.
    Nothing here limits your rights as a consumer.</p>

    <h2>Leaving, changes and contact</h2>
    <p>You can <a href="/delete-account">delete your account</a> at any time. Changes to these terms
    are published on this page. Send questions to ${renderSupportLink(operator)}.</p>`;
}
