import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

type Action = (preview: Preview) => Promise<unknown>;

function createScenario(screen: string, state: string, ...actions: Action[]): Scenario {
  return {
    screen,
    state,
    account: 'designer',
    async show(preview) {
      for (const action of actions) await action(preview);
    },
  };
}

const pressButton =
  (name: string | RegExp): Action =>
  (preview) =>
    preview.pressButton(name);
const selectOption =
  (name: string | RegExp): Action =>
  (preview) =>
    preview.findControl('radio', name).click();
const waitForText =
  (text: string | RegExp): Action =>
  (preview) =>
    preview.waitForText(text);
const scrollToEnd: Action = (preview) => preview.scrollBy(2000);

/** Opens an active project from All projects, by the text of its row. */
function openProject(rowText: RegExp): Action {
  return async (preview) => {
    await preview.pressButton('See all');
    await preview.waitForText('Soonest due first');
    await preview.pressButton(rowText);
    await preview.waitForText('Measurements used');
  };
}

const openPaidProject = openProject(/Emerald wrap gown.*Noor/);
const openReportedProject = openProject(/problem reported/);
const openUpdateForm = [openProject(/late/), pressButton('Add an update')];

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'dashboard',
    account: 'designer',
    routeName: 'getDashboard',
    openScreen: (preview) => preview.openTab(/^Dashboard/),
    loadedText: 'Recent projects',
  }),
  {
    ...createScenario('dashboard', 'new-store', waitForText('Add your first product')),
    account: 'newDesigner',
  },
  {
    ...createScenario('dashboard', 'ready-to-share', waitForText('Share your store')),
    setUp: (preview) =>
      preview.editResponse('getDashboard', (dashboard) => ({
        ...dashboard,
        availableMinor: 0,
        earnedMinor: 0,
        completedCount: 0,
        monthlyEarnings: [],
        recentOrders: [],
      })),
  },
  {
    ...createScenario('dashboard', 'long-amounts', waitForText('Recent projects')),
    setUp: (preview) =>
      preview.editResponse('getDashboard', (dashboard) => ({
        ...dashboard,
        currency: 'NGN',
        availableMinor: 1_250_000_000,
        earnedMinor: 48_730_000_000,
      })),
  },
  createScenario('dashboard', 'monthly-earnings', pressButton('Earned each month')),
  createScenario('dashboard', 'status-confirm', pressButton('Paid, update status')),
  createScenario(
    'dashboard',
    'status-cancel',
    pressButton('Paid, update status'),
    selectOption(/^Cancelled/),
  ),
  createScenario('dashboard', 'status-ship', pressButton('Ready, update status')),
  {
    ...createScenario(
      'dashboard',
      'status-failure',
      pressButton('Confirmed, update status'),
      pressButton('Confirm'),
      waitForText('This project has moved on'),
    ),
    setUp: (preview) => preview.failRequests('changeOrderStatus', 'invalid_transition'),
  },

  ...createQueryScenarios({
    screen: 'all-projects',
    account: 'designer',
    routeName: 'listOrders',
    openScreen: pressButton('See all'),
    loadedText: /problem reported/,
  }),
  {
    ...createScenario('all-projects', 'empty', pressButton('See all'), waitForText('Show all')),
    setUp: (preview) => preview.replaceResponse('listOrders', { items: [], nextCursor: null }),
  },

  createScenario('project-detail', 'designer-paid', openPaidProject),
  createScenario('project-detail', 'designer-details', openPaidProject, scrollToEnd),
  createScenario('project-detail', 'designer-late', openProject(/late/)),
  createScenario(
    'project-detail',
    'designer-completed',
    pressButton(/Emerald wrap gown.*Zainab/),
    waitForText('Your earnings'),
    scrollToEnd,
  ),
  createScenario('project-detail', 'designer-problem-report', openReportedProject),
  createScenario('project-detail', 'designer-answer', openReportedProject, pressButton(/answer/i)),
  createScenario(
    'project-detail',
    'designer-completion-refused',
    openReportedProject,
    pressButton('Update status'),
  ),
  {
    ...createScenario('project-detail', 'designer-corrected', openPaidProject, (preview) =>
      preview.findText('Details').scrollIntoViewIfNeeded(),
    ),
    setUp: (preview) =>
      preview.editResponse('getOrder', (order) => {
        const snapshot = order.measurementSnapshot;
        const waist = (snapshot.values.waist ?? 0) / 2;
        return {
          ...order,
          measurementSnapshot: { ...snapshot, values: { ...snapshot.values, waist } },
          replacedMeasurementSnapshots: [{ ...snapshot, replacedAt: order.createdAt }],
        };
      }),
  },

  createScenario('progress-update-form', 'default', ...openUpdateForm, waitForText('Note')),
  createScenario(
    'progress-update-form',
    'filled',
    ...openUpdateForm,
    (preview) => preview.fillField('Note', 'The hem is finished. Pressing tomorrow.'),
    pressButton('Add photos'),
    (preview) => preview.pickPhotos('dresses-gold-slip-detail.webp'),
    (preview) => preview.findControl('button', 'Photo 1').waitFor(),
  ),
];
