import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView, SectionList } from 'react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRun, buildUser } from '../../../dev/inMemoryApi/seedData';
import { listRequestBodies, rejectUploadsOf } from '../../../test/support/apiRequests';
import {
  buildExcludedRun,
  buildRunWithoutDistance,
  renderMyRuns,
  restartOfflineOnMyRuns,
  RUN_ROW_LABEL,
} from '../../../test/support/runFixtures';
import { advanceTime, goOffline, openTab, pressButton } from '../../../test/support/screenActions';
import { buildSyncedRun } from '../../../test/support/syncFixtures';
import {
  renderAppWithFailingRoute,
  renderAppWithPendingRoute,
  restartApp,
} from '../../../test/support/testApp';

const PAGE_SIZE = 20;

async function renderLoadedList(runCount = 1) {
  const runs = Array.from({ length: runCount }, (_, index) => buildRun({ id: `run-${index}` }));
  const app = await renderMyRuns({ runs });
  await screen.findAllByLabelText(RUN_ROW_LABEL);
  return app;
}

function getList() {
  return screen.UNSAFE_getByType(SectionList);
}

function countLoadedRuns() {
  return getList().props.sections.flatMap((section) => section.data).length;
}

async function scrollToEnd() {
  await act(async () => getList().props.onEndReached());
  await advanceTime(10);
}

async function scrollThroughPages(pageCount) {
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    await scrollToEnd();
  }
}

/** Jest has no layout. Without these sizes, the list would mount only its initial rows. */
function reportLayout({ viewportHeight, rowHeight }) {
  const scrollView = getList().findByType(ScrollView);
  const buildLayoutEvent = (y, height) => ({
    nativeEvent: { layout: { x: 0, y, width: 390, height } },
  });
  screen.getAllByLabelText(RUN_ROW_LABEL).forEach((row, rowIndex) => {
    fireEvent(row, 'layout', buildLayoutEvent(rowIndex * rowHeight, rowHeight));
  });
  fireEvent(scrollView, 'layout', buildLayoutEvent(0, viewportHeight));
  fireEvent(scrollView, 'contentSizeChange', 390, countLoadedRuns() * rowHeight);
}

/** The list mounts rows in timed batches, so the count is read once it has stopped growing. */
async function countMountedRows(previousCount = 0) {
  await advanceTime(100);
  const rowCount = screen.getAllByLabelText(RUN_ROW_LABEL).length;
  return rowCount === previousCount ? rowCount : countMountedRows(rowCount);
}

async function pullToRefresh() {
  await act(async () => getList().findByType(RefreshControl).props.onRefresh());
}

describe('a row', () => {
  it('shows the date, type, distance, pace, score and tag', async () => {
    await renderMyRuns();

    expect(
      await screen.findByLabelText(
        'Wed, Jan 6. Outdoor. Distance 3.10 mi. Pace 9:00/mi. Score 142.1. Best',
      ),
    ).toHaveTextContent(/Wed, Jan 6 · Outdoor.*Best.*3\.10 mi.*9:00\/mi.*142\.1/);
  });

  it('converts distance and pace to kilometers and keeps the score', async () => {
    await renderMyRuns({ user: buildUser({ units: 'km' }) });

    expect(await screen.findByLabelText(RUN_ROW_LABEL)).toHaveTextContent(
      /4\.99 km.*5:36\/km.*142\.1/,
    );
  });

  it.each([
    ['counted', 'Counted'],
    ['tooShort', 'Too short'],
    ['flagged', 'Flagged'],
    ['hidden', 'Hidden'],
    ['ineligible', 'Not counted'],
  ])('tags the status %s as "%s"', async (status, expectedTag) => {
    await renderMyRuns({ runs: [buildRun({ status, isBest: false })] });

    expect(await screen.findByText(expectedTag)).toBeOnTheScreen();
  });

  it('shows no score for an excluded run', async () => {
    await renderMyRuns({ runs: [buildExcludedRun('flagged', 'lowHeartRate')] });

    expect(await screen.findByLabelText(RUN_ROW_LABEL)).not.toHaveTextContent(/142\.1/);
  });

  it('omits missing values from its screen-reader label', async () => {
    await renderMyRuns({ runs: [{ ...buildRunWithoutDistance(), type: 'treadmill' }] });

    expect(await screen.findByLabelText('Wed, Jan 6. Treadmill. Not counted')).toBeOnTheScreen();
  });
});

describe('week groups', () => {
  it('lists weeks newest first, with the year on old ones', async () => {
    const weekIds = ['2027-01-04', '2026-12-28', '2026-12-28', '2026-01-05'];
    await renderMyRuns({
      runs: weekIds.map((weekId, index) => buildRun({ id: `run-${index}`, weekId })),
    });

    const headings = await screen.findAllByText(/^(This week|Week of)/);

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'This week',
      'Week of Dec 28',
      'Week of Jan 5, 2026',
    ]);
  });

  it('says when the current week has no run', async () => {
    await renderMyRuns({ runs: [buildRun({ weekId: '2026-12-28' })] });

    expect(await screen.findByText('No runs synced for this week yet.')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while the first page loads', async () => {
    renderAppWithPendingRoute('GET /runs');

    await openTab('My Runs');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says what to do when there are no runs', async () => {
    await renderMyRuns({ runs: [] });

    expect(await screen.findByText(/^Record a run with your usual app/)).toBeOnTheScreen();
  });

  it('loads the list when a failed request is retried', async () => {
    const { api } = renderAppWithFailingRoute('GET /runs');
    await openTab('My Runs');
    await screen.findByText("Couldn't load this");
    api.interceptors.clear();

    await pressButton('Try again');

    expect(await screen.findByLabelText(RUN_ROW_LABEL)).toBeOnTheScreen();
  });

  it('shows cached runs and the banner after an offline restart', async () => {
    await restartOfflineOnMyRuns(await renderLoadedList());

    expect(await screen.findByText(/^Offline, last synced/)).toBeOnTheScreen();
    expect(screen.getByLabelText(RUN_ROW_LABEL)).toBeOnTheScreen();
  });

  it('names the cached current week by its date when the list cannot be refreshed', async () => {
    await restartOfflineOnMyRuns(await renderLoadedList());

    expect(await screen.findByText('Week of Jan 4')).toBeOnTheScreen();
    expect(screen.queryByText('This week')).not.toBeOnTheScreen();
  });
});

describe('sync', () => {
  it.each([
    ['pull to refresh', pullToRefresh],
    ['the sync button', () => pressButton(/^Sync now/)],
  ])('shows changed runs after %s', async (_, startSync) => {
    const { api } = await renderLoadedList();
    api.state.runs = [buildRun({ distanceMi: 4 })];

    await startSync();

    expect(await screen.findByText('4.00 mi')).toBeOnTheScreen();
  });

  it('reports a run that the server rejected', async () => {
    const { api, device } = await renderLoadedList();
    const workout = buildSyncedRun();
    rejectUploadsOf(api, workout.id, 'invalidDuration');
    device.setState({ workouts: [workout] });

    await pullToRefresh();

    expect(await screen.findByText("1 run couldn't be added")).toBeOnTheScreen();
  });

  it.each([
    ['a list of runs', [buildRun()]],
    ['an empty list', []],
  ])('opens the sync help from %s', async (_, runs) => {
    await renderMyRuns({ runs });

    await pressButton("Where's my run?");

    expect(await screen.findByText('Sync status')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  it('loads the next page at the end of the list', async () => {
    await renderLoadedList(3 * PAGE_SIZE);

    await scrollToEnd();

    expect(countLoadedRuns()).toBe(2 * PAGE_SIZE);
  });

  it('loads a failed page when it is retried', async () => {
    const { api } = await renderLoadedList(2 * PAGE_SIZE);
    api.interceptors.set('GET /runs', () => buildErrorResponse(400, 'invalidRequest'));
    await scrollToEnd();
    api.interceptors.clear();

    await pressButton('Try again');

    await waitFor(() => expect(countLoadedRuns()).toBe(2 * PAGE_SIZE));
  });

  it('keeps the loaded runs when the next page fails', async () => {
    const { device } = await renderLoadedList(2 * PAGE_SIZE);
    await goOffline(device);

    await scrollToEnd();

    expect(screen.getByText(/^Can't reach Relay Five/)).toBeOnTheScreen();
    expect(countLoadedRuns()).toBe(PAGE_SIZE);
  });

  it('refetches only the newest three pages after a restart', async () => {
    const app = await renderLoadedList(5 * PAGE_SIZE);
    await scrollThroughPages(4);
    await advanceTime(60_000);
    app.api.requests.length = 0;

    restartApp(app);
    await openTab('My Runs');
    await advanceTime(1000);

    expect(listRequestBodies(app.api, 'GET /runs')).toHaveLength(3);
  });

  it('mounts only a window of a 2,000-run list', async () => {
    await renderLoadedList(2000);
    await scrollThroughPages(2000 / PAGE_SIZE);

    reportLayout({ viewportHeight: 700, rowHeight: 80 });

    expect(countLoadedRuns()).toBe(2000);
    expect(await countMountedRows()).toBeLessThan(120);
  });
});
