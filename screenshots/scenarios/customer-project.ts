import { type Order, addDays, toCalendarDate } from '@toile/contract';

import { openAccount } from '../account-menu.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

async function openProject(preview: Preview, name: RegExp, filter = 'Active'): Promise<void> {
  await preview.openTab('Projects');
  await preview.findControl('radio', filter).click();
  await preview.pressButton(name);
  await preview.waitForText('Measurements used');
}

async function openReportForm(preview: Preview): Promise<void> {
  await openProject(preview, /Kente A-line skirt/);
  await preview.pressButton('Report a problem');
  await preview.waitForText('What went wrong?');
}

/** A state of the customer's Project detail, reached by `act` from the project `name`. */
function createDetailScenario(
  state: string,
  name: RegExp,
  { filter, act }: { filter?: string; act?: (preview: Preview) => Promise<unknown> } = {},
): Scenario {
  return {
    screen: 'project-detail',
    state,
    account: 'customer',
    async show(preview) {
      await openProject(preview, name, filter);
      await act?.(preview);
    },
  };
}

function closeReports(order: Order): Order {
  const problemReports = order.problemReports.map((report) => ({
    ...report,
    status: 'closed' as const,
  }));
  return { ...order, problemReports };
}

function closeStore(order: Order): Order {
  const store = { ...order.store, name: 'Closed store' };
  return { ...order, store, hasDeletedParty: true, isReviewInvited: false, trackingNote: '' };
}

/** Opens a project from a ticket, so that no list has cached it. */
async function openUncachedProject(preview: Preview): Promise<void> {
  await preview.editResponse('getTicket', (ticket) => ({ ...ticket, orderId: ticket.id }));
  await preview.replaceResponse('markTicketSeen', undefined);
  await openAccount(preview, 'My tickets');
  await Promise.all([
    preview.page.waitForResponse(/\/tickets\/\w+$/),
    preview.pressButton(/, (New reply|Answered)$/),
  ]);
  await preview.pressButton('View project');
}

export const scenarios: Scenario[] = [
  createDetailScenario('default', /Emerald wrap gown/),
  createDetailScenario('details', /Emerald wrap gown/, {
    act: (preview) => preview.scrollBy(2000),
  }),
  createDetailScenario('paid', /Adire maxi gown/),
  createDetailScenario('corrected', /Camel wrap coat/, { act: (preview) => preview.scrollBy(300) }),
  createDetailScenario('shipped', /Kente A-line skirt/),
  {
    ...createDetailScenario('tracking-link', /Kente A-line skirt/, {
      act: (preview) => preview.findControl('link', /^https/).scrollIntoViewIfNeeded(),
    }),
    setUp: (preview) =>
      preview.editResponse('getOrder', (order) => ({
        ...order,
        trackingNote: 'DHL Express: https://example.com/track/4821773015',
      })),
  },
  {
    ...createDetailScenario('late', /Emerald wrap gown/, {
      act: (preview) => preview.waitForText('Running late'),
    }),
    setUp: (preview) =>
      preview.editResponse('getOrder', (order) => ({
        ...order,
        dueDate: toCalendarDate(addDays(new Date(), -3)),
        canReportProblem: true,
      })),
  },
  createDetailScenario('completed', /White poplin shirt/, { filter: 'Past' }),
  createDetailScenario('cancelled', /Blue stripe shirt/, { filter: 'Past' }),
  createDetailScenario('problem-report', /Sage pleated skirt/),
  createDetailScenario('offline', /Emerald wrap gown/, { act: (preview) => preview.goOffline() }),
  createDetailScenario('offline-report', /Sage pleated skirt/, {
    act: (preview) => preview.goOffline(),
  }),
  createDetailScenario('offline-paid', /Adire maxi gown/, {
    async act(preview) {
      await preview.goOffline();
      await preview.findText('Cancel order').scrollIntoViewIfNeeded();
    },
  }),
  createDetailScenario('cancel-confirmation', /Adire maxi gown/, {
    act: (preview) => preview.pressButton('Cancel order'),
  }),
  createDetailScenario('receipt-confirmation', /Kente A-line skirt/, {
    act: (preview) => preview.pressButton('Confirm receipt'),
  }),
  createDetailScenario('close-report-confirmation', /Sage pleated skirt/, {
    act: (preview) => preview.pressButton('Close report'),
  }),
  createDetailScenario('escalation-confirmation', /Sage pleated skirt/, {
    act: (preview) => preview.pressButton('Ask Toile to step in'),
  }),
  {
    ...createDetailScenario('closed-report', /Sage pleated skirt/, {
      act: (preview) => preview.findText('Closed').scrollIntoViewIfNeeded(),
    }),
    setUp: (preview) => preview.editResponse('getOrder', closeReports),
  },
  {
    ...createDetailScenario('closed-store', /White poplin shirt/, {
      filter: 'Past',
      act: (preview) => preview.waitForText('This store has closed'),
    }),
    setUp: (preview) => preview.editResponse('getOrder', closeStore),
  },
  {
    screen: 'project-detail',
    state: 'loading',
    account: 'customer',
    setUp: (preview) => preview.holdRequests('getOrder'),
    async show(preview) {
      await openUncachedProject(preview);
      await preview.waitForSkeleton();
    },
  },
  {
    screen: 'project-detail',
    state: 'error',
    account: 'customer',
    setUp: (preview) => preview.failRequests('getOrder', 'internal_error'),
    async show(preview) {
      await openUncachedProject(preview);
      await preview.waitForText('Try again');
    },
  },
  {
    ...createDetailScenario('refresh-error', /Emerald wrap gown/, {
      act: (preview) => preview.waitForText('Try again'),
    }),
    setUp: (preview) => preview.failRequests('getOrder', 'internal_error'),
  },
  {
    screen: 'project-detail',
    state: 'not-found',
    account: 'customer',
    setUp: (preview) => preview.failRequests('getOrder', 'not_found'),
    async show(preview) {
      await preview.openTab('Projects');
      await preview.pressButton(/Emerald wrap gown/);
      await preview.waitForText('No longer available');
    },
  },

  { screen: 'problem-report-form', state: 'default', account: 'customer', show: openReportForm },
  {
    screen: 'problem-report-form',
    state: 'errors',
    account: 'customer',
    async show(preview) {
      await openReportForm(preview);
      await preview.pressButton('Send report');
      await preview.waitForText('Describe the problem');
    },
  },
  {
    screen: 'problem-report-form',
    state: 'failure',
    account: 'customer',
    setUp: (preview) => preview.failRequests('openProblemReport'),
    async show(preview) {
      await openReportForm(preview);
      await preview.findControl('radio', "It doesn't fit").click();
      await preview.fillField('Details', 'The waistband is about an inch too tight.');
      await preview.pressButton('Send report');
      await preview.waitForText("Couldn't connect");
    },
  },
];
