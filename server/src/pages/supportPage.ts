import escapeHtml from 'escape-html';
import type { Operator } from '../settings.js';
import { renderSupportLink } from './pageLayout.js';

export function renderSupportContent(operator: Operator): string {
  return `
    <p>Write to ${escapeHtml(operator.name)} at ${renderSupportLink(operator)}. Tell us your display
    name, your phone and the app that records your runs.</p>

    <h2>My run is missing</h2>
    <p>Check that the run is in Apple Health or Health Connect as a running workout. If it isn't,
    turn on sharing in the app that recorded it. Then check that Relay Five has health access, and
    pull down on Home to sync.</p>

    <h2>My run doesn't count</h2>
    <p>Open it in My Runs to see why. A run must be recorded rather than typed in, be at least one
    mile (1.61 km) long, have a pace between 3:00 and 20:00 per mile, and be synced before 12:00 UTC
    on the Monday after its week. Only your best run of the week scores.</p>

    <h2>I don't have a team yet</h2>
    <p>New members start with a team on a Monday, and Home shows the next date. Your runs already
    count toward your baseline.</p>

    <h2>Cancel or restore a membership</h2>
    <p>To cancel, choose Manage membership in the You tab. If you have paid and the app still asks
    you to join, choose Restore. Apple or Google handles refunds.</p>

    <h2>Report a name</h2>
    <p>Open the matchup and report the runner from the roster. Their name is hidden from you at once,
    and we review it.</p>`;
}
