import escapeHtml from 'escape-html';
import type { Operator } from '../settings.js';
import { renderSupportLink } from './pageLayout.js';

export function renderPrivacyContent(operator: Operator): string {
  return `
    <p>${escapeHtml(operator.name)} runs Relay Five and is responsible for your data. We use it only
    to run the league. There are no ads, no analytics and no third-party tracking, and we never sell
    your data.</p>

    <h2>What we store</h2>
    <p>All of this is linked to your account.</p>
    <ul>
      <li><b>Sign-in.</b> The identifier and email address that Apple or Google gives us, and a
      record of each sign-in. For Apple, we also keep a token that lets us disconnect Relay Five
      from your Apple Account. We never see your password.</li>
      <li><b>Profile.</b> Your display name, units, time zone and league settings, whether health
      access is on, and when you agreed to it.</li>
      <li><b>Runs.</b> For each running workout: its identifier, start and end time, distance,
      duration and average heart rate, whether it was outdoors, on a treadmill or typed in, and the
      app or device that recorded it.</li>
      <li><b>League.</b> Your teams, scores, baseline and handicap, and any display name that you
      report.</li>
      <li><b>Membership.</b> The store's purchase identifier, and your subscription's state and
      dates. We never see your payment details.</li>
    </ul>

    <h2>Health data</h2>
    <p>Once you agree, the app reads your running workouts from Apple Health or Health Connect and
    sends them to our server, also in the background. It never reads routes or your location, and it
    never writes health data. Heart rate is used only to check that a run is plausible, and never
    adds points.</p>
    <p>You can withdraw your consent in the You tab, or turn off access in your phone's settings.
    Runs that were already sent stay until you delete your account.</p>

    <h2>What other runners see</h2>
    <p>Your teammates and opponents see your display name, your best score of the week, your
    handicap and adjusted score, and whether you are in your baseline weeks. They never see your
    email address, heart rate, distance or pace, or when you ran.</p>

    <h2>Who else receives data</h2>
    <p>We contact Apple or Google to confirm your sign-in and your subscription. They receive no
    health data from us. The company that hosts our server stores data on our behalf. Data is
    encrypted on its way between your phone and our server.</p>
    <p>Our server uses your IP address for a few minutes to limit sign-in attempts, and doesn't
    store it with your account.</p>

    <h2>On your phone</h2>
    <p>The app keeps your sign-in, your latest league data and any runs waiting to be sent, so that
    it works offline. Signing out erases them.</p>

    <h2>How long we keep it</h2>
    <p>We keep your data until you <a href="/delete-account">delete your account</a>, which removes
    it at once. Copies in backups are erased within 30 days. Past team totals remain, with nothing
    that identifies you.</p>

    <h2>Your rights</h2>
    <p>To get a copy of your data, correct it or ask a question, write to
    ${renderSupportLink(operator)}. You can also complain to your data protection authority.</p>`;
}
