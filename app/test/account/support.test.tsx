import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { openAccount } from './account-helpers';
import { waitForSocket } from '../chat/chat-helpers';
import { launchApp } from '../support/launch-app';
import { loseResponses } from '../support/test-network';
import {
  createCustomer,
  createDesigner,
  createOrder,
  createPost,
  requireSuccess,
  server,
} from '../support/test-server';
import { fillField, openTab, pressButton, pressControl } from '../support/user-actions';

describe('Help', () => {
  test('a search leaves only the matching answers', async () => {
    await openAccount(await createCustomer(server), 'Help & contacts');

    await fillField('Search help', 'FEE');
    await waitFor(() => expect(screen.queryByText('How do I pay?')).toBeNull());
    await pressButton('What fee does Toile charge?');

    expect(await screen.findByText(/^10% of each completed order/)).toBeOnTheScreen();
  });

  test("the support contact opens an email to the operator's address", async () => {
    const user = await createCustomer(server);
    const { supportEmail } = await requireSuccess(user.get('/settings'));

    const device = await openAccount(user, 'Help & contacts', 'Email us');

    expect(device.system.openUrl).toHaveBeenCalledWith(`mailto:${supportEmail}`);
  });
});

describe('tickets', () => {
  const REPLY = 'Measure from the shoulder point to the wrist.';

  function createTicket(user) {
    const fields = { type: 'question', subject: 'Sleeve length', body: 'Where does it start?' };
    return requireSuccess(user.post('/tickets', fields));
  }

  function answerTicket({ id }) {
    const update = { $set: { status: 'answered', reply: REPLY } };
    return server.updateDocuments('tickets', { _id: id }, update);
  }

  async function submitTicket() {
    await fillField('Subject', 'Sleeve length');
    await fillField('Message', 'Where does it start?');
    await pressButton('Submit');
  }

  test('a complaint can be about one of the orders', async () => {
    const customer = await createCustomer(server);
    const order = await createOrder(server, { designer: await createDesigner(server), customer });
    await openAccount(customer, 'Submit ticket', 'Project, Choose a project');

    await pressControl('radio', /Emerald wrap gown/);
    await pressControl('radio', 'Complaint');
    await submitTicket();
    await screen.findByText('Waiting for a reply');

    expect((await customer.get('/tickets')).body.items).toMatchObject([
      { type: 'complaint', subject: 'Sleeve length', orderId: order.id },
    ]);
  });

  test('retrying after a lost response creates no second ticket', async () => {
    const user = await createCustomer(server);
    await openAccount(user, 'Submit ticket');
    const restoreResponses = loseResponses('POST /tickets');
    await submitTicket();
    await screen.findByText("Couldn't connect");

    restoreResponses();
    await pressButton('Submit');
    await screen.findByText('Waiting for a reply');

    expect((await user.get('/tickets')).body.items).toHaveLength(1);
  });

  test('the reply that staff write in the database console shows in the ticket', async () => {
    const user = await createCustomer(server);
    const ticket = await createTicket(user);
    await openAccount(user, 'My tickets');
    await screen.findByText('Open');

    await answerTicket(ticket);
    await pressButton('Sleeve length, Open');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  test.each(['customer', 'designer'])('a reply is counted on the %s inbox button', async (mode) => {
    const user = await createDesigner(server);
    await answerTicket(await createTicket(user));

    await launchApp({ user, mode });

    const value = { text: '1 unread' };
    expect(await screen.findByRole('button', { name: 'Inbox', value })).toBeOnTheScreen();
  });

  test('a reply that arrives while the app is open is listed in the inbox', async () => {
    const user = await createCustomer(server);
    const ticket = await createTicket(user);
    await launchApp({ user });
    await waitForSocket();
    await screen.findByText('No posts yet');
    await answerTicket(ticket);

    await pressButton('Inbox');

    expect(await screen.findByText('We answered your ticket')).toBeOnTheScreen();
  });

  test('a reply that is opened from the inbox is no longer counted', async () => {
    const user = await createCustomer(server);
    await answerTicket(await createTicket(user));
    const device = await launchApp({ user });
    await waitFor(() => expect(device.push.badgeCount).toBe(1));
    await pressButton('Inbox');
    await pressButton('Toile support');

    await pressButton('Sleeve length, New reply');

    await waitFor(() => expect(device.push.badgeCount).toBe(0));
  });
});

describe('safety', () => {
  async function openStoreMenu(user) {
    const designer = await createDesigner(server, { name: 'Maison Verte' });
    await createPost(designer);
    await launchApp({ user });
    await pressButton('Maison Verte');
    await pressButton('More options');
  }

  test('a report becomes a ticket', async () => {
    const user = await createCustomer(server);
    await openStoreMenu(user);

    await pressButton('Report store');
    await pressControl('radio', /Copied work/);
    await pressButton('Send report');
    await screen.findByText('Report sent. Follow it in My tickets.');

    expect((await user.get('/tickets')).body.items).toMatchObject([
      { subject: 'Reported store: Copied work' },
    ]);
  });

  test('blocking a designer removes their posts from the feed', async () => {
    await openStoreMenu(await createCustomer(server));

    await pressButton('Block Maison Verte');
    await pressButton('Block');
    await screen.findByText('Blocked Maison Verte');
    await pressButton('Back');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  test('unblocking a designer returns their posts to the feed', async () => {
    const designer = await createDesigner(server, { name: 'Maison Verte' });
    await createPost(designer, { caption: 'Gold silk' });
    const user = await createCustomer(server);
    await requireSuccess(user.put(`/blocked-users/${designer.id}`));

    await openAccount(user, 'Settings', 'Blocked users', 'Unblock Maison Verte');
    await screen.findByText('No one is blocked');
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Feed');

    expect(await screen.findByText('Gold silk')).toBeOnTheScreen();
  });
});
