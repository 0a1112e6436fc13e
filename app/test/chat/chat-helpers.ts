import { randomUUID } from 'node:crypto';

import { expect } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { launchApp } from '../support/launch-app';
import { socketLog } from '../support/test-network';
import { createCustomer, createDesigner, requireSuccess, server } from '../support/test-server';
import { fillField, pressButton } from '../support/user-actions';

/** Amara, Maison Verte and their channel, with no messages. */
export async function createConversation() {
  const [customer, designer] = await Promise.all([
    createCustomer(server),
    createDesigner(server, { name: 'Maison Verte' }),
  ]);
  const channel = await requireSuccess(customer.post('/channels', { storeId: designer.storeId }));
  return { customer, designer, channel };
}

export function postMessage(sender, channel, text) {
  const body = { clientMessageId: randomUUID(), text };
  return requireSuccess(sender.post(`/channels/${channel.id}/messages`, body));
}

export async function openThread(peerName = 'Maison Verte') {
  await pressButton('Inbox');
  await pressButton(peerName);
  await screen.findByLabelText('Message');
}

export function waitForSocket() {
  return waitFor(() => expect(socketLog.at(-1)?.eventTypes).toContain('authenticated'));
}

/** Opens the customer's empty thread with Maison Verte. */
export async function launchThread() {
  const conversation = await createConversation();
  const device = await launchApp({ user: conversation.customer });
  await waitForSocket();
  await openThread();
  await screen.findByText('Start the conversation');
  return { ...conversation, device };
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

/** The socket stays connected, but the app receives none of its events. */
export function loseEvents() {
  socketLog.at(-1).onmessage = null;
}

/** Calls the current listeners of React Native's `AppState` mock. */
export function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  return act(() => listeners.forEach((listener) => listener(state)));
}
