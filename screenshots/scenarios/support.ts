import { openAccount, showFromAccount } from '../account-menu.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

async function searchHelp(preview: Preview, text: string): Promise<void> {
  await openAccount(preview, 'Help & contacts');
  await preview.fillField('Search help', text);
}

export const scenarios: Scenario[] = [
  {
    screen: 'help',
    state: 'default',
    account: 'customer',
    show: showFromAccount(['Help & contacts'], 'Email us'),
  },
  {
    screen: 'help',
    state: 'contacts-error',
    account: 'customer',
    setUp: (preview) => preview.failRequests('getSettings', 'internal_error'),
    show: showFromAccount(['Help & contacts'], 'Try again'),
  },
  {
    screen: 'help',
    state: 'contacts-loading',
    account: 'customer',
    setUp: (preview) => preview.holdRequests('getSettings'),
    show: showFromAccount(['Help & contacts'], 'How do I take my measurements?'),
  },
  {
    screen: 'help',
    state: 'offline',
    account: 'customer',
    async show(preview) {
      await openAccount(preview);
      await preview.goOffline();
      await preview.pressButton('Help & contacts');
      await preview.waitForText('How do I take my measurements?');
    },
  },
  {
    screen: 'help',
    state: 'search',
    account: 'customer',
    async show(preview) {
      await searchHelp(preview, 'refund');
      await preview.findText('Email us').waitFor({ state: 'hidden' });
      await preview.pressButton('Can I cancel and get a refund?');
    },
  },
  {
    screen: 'help',
    state: 'no-results',
    account: 'customer',
    async show(preview) {
      await searchHelp(preview, 'gift voucher');
      await preview.waitForText('No answers found');
    },
  },
  ...createQueryScenarios({
    screen: 'tickets',
    account: 'customer',
    routeName: 'listTickets',
    openScreen: (preview) => openAccount(preview, 'My tickets'),
    loadedText: 'New reply',
  }),
  {
    screen: 'tickets',
    state: 'empty',
    account: 'newCustomer',
    show: showFromAccount(['My tickets'], 'No tickets yet'),
  },
  {
    screen: 'ticket-detail',
    state: 'answered',
    account: 'customer',
    setUp: (preview) => preview.replaceResponse('markTicketSeen', undefined),
    show: showFromAccount(['My tickets', /, New reply$/], 'Toile support'),
  },
  {
    screen: 'ticket-detail',
    state: 'open',
    account: 'customer',
    show: showFromAccount(['My tickets', /, Open$/], 'Waiting for a reply'),
  },
  {
    screen: 'ticket-detail',
    state: 'closed',
    account: 'customer',
    setUp: (preview) =>
      preview.editResponse('getTicket', (ticket) => ({ ...ticket, status: 'closed' })),
    show: showFromAccount(['My tickets', /, Open$/], 'Closed without a reply'),
  },
  {
    screen: 'ticket-detail',
    state: 'offline',
    account: 'customer',
    async show(preview) {
      await showFromAccount(['My tickets', /, Open$/], 'Waiting for a reply')(preview);
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    screen: 'ticket-detail',
    state: 'not-found',
    account: 'customer',
    setUp: (preview) => preview.failRequests('getTicket', 'not_found'),
    show: showFromAccount(['My tickets', /, Open$/], 'No longer available'),
  },
  {
    screen: 'ticket-form',
    state: 'default',
    account: 'customer',
    show: showFromAccount(['Submit ticket'], 'New ticket'),
  },
  {
    screen: 'ticket-form',
    state: 'invalid',
    account: 'customer',
    show: showFromAccount(['Submit ticket', 'Submit'], 'Enter a subject'),
  },
  {
    screen: 'ticket-form',
    state: 'projects',
    account: 'customer',
    show: showFromAccount(['Submit ticket', 'Project, Choose a project'], /^Maison Verte · /),
  },
  {
    screen: 'ticket-form',
    state: 'no-projects',
    account: 'newCustomer',
    show: showFromAccount(['Submit ticket', 'Project, Choose a project'], 'No projects yet'),
  },
  {
    screen: 'ticket-form',
    state: 'offline',
    account: 'customer',
    async show(preview) {
      await openAccount(preview, 'Submit ticket');
      await preview.fillField('Subject', 'Can I change my address?');
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    screen: 'ticket-form',
    state: 'error',
    account: 'customer',
    setUp: (preview) => preview.failRequests('createTicket'),
    async show(preview) {
      await openAccount(preview, 'Submit ticket', 'Project, Choose a project');
      await preview.findControl('radio', /Maison Verte/).click();
      await preview.fillField('Subject', 'Can I change my address?');
      await preview.fillField('Message', 'I am moving house a week before the gown is due.');
      await preview.pressButton('Submit');
      await preview.waitForText("Couldn't connect");
    },
  },
];
