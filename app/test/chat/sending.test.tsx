import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { launchThread, loseEvents, openThread, sendText } from './chat-helpers';
import { launchApp } from '../support/launch-app';
import { dropSockets, failRequests, holdResponses, loseResponses } from '../support/test-network';
import { requireSuccess, server } from '../support/test-server';
import { fillField, pressButton } from '../support/user-actions';

const SEND_REQUEST = /POST .*messages/;

async function listStoredTexts() {
  return (await server.findDocuments('messages', {})).map(({ text }) => text);
}

describe('sending', () => {
  test('shows a message as sending until the server has it', async () => {
    await launchThread();
    loseEvents();
    holdResponses(SEND_REQUEST);

    await sendText('c++ <b>silk</b>');

    expect(screen.getByText('c++ <b>silk</b>')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  test('shows Seen once the other member has read the message', async () => {
    const { designer, channel } = await launchThread();
    await sendText('In gold?');
    await screen.findByText(/^Sent /);

    await requireSuccess(designer.put(`/channels/${channel.id}/read`, { sequenceNumber: 1 }));

    expect(await screen.findByText(/^Seen /)).toBeOnTheScreen();
  });

  test.each([
    ['white space disables', ' \n ', true],
    ['2000 characters enables', 'a'.repeat(2000), false],
    ['2001 characters disables', 'a'.repeat(2001), true],
  ])('a draft of %s Send', async (_name, text, disabled) => {
    await launchThread();

    await fillField('Message', text);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  test('a photo is sent and opens full screen', async () => {
    await launchThread();
    await pressButton('Send photos');
    await pressButton('Choose from library');

    await pressButton('Photo from you');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('a failed message survives a restart and is sent by Retry', async () => {
    const { device } = await launchThread();
    const restoreRequests = failRequests(SEND_REQUEST);
    await sendText('In gold?');
    await screen.findByText('Not sent');
    restoreRequests();
    await launchApp({ device });
    await openThread();

    await pressButton('Retry');

    await screen.findByText(/^Sent /);
    expect(await listStoredTexts()).toEqual(['In gold?']);
  });

  test('a retry after a lost response creates no second message', async () => {
    await launchThread();
    loseEvents();
    holdResponses(/GET .*messages/);
    const restoreResponses = loseResponses(SEND_REQUEST);
    await sendText('In gold?');
    await screen.findByText('Not sent');
    restoreResponses();

    await pressButton('Retry');

    await screen.findByText(/^Sent /);
    expect(await listStoredTexts()).toEqual(['In gold?']);
  });

  test('the draft survives a restart', async () => {
    const { device } = await launchThread();
    await fillField('Message', 'Could you');

    await launchApp({ device });
    await openThread();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Could you');
  });
});

describe('when sending is impossible', () => {
  test('an unreachable server shows "Chat unavailable" and disables the send box', async () => {
    await launchThread();

    dropSockets();

    expect(await screen.findByText('Chat unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  test('the send box is enabled again once the server is back', async () => {
    await launchThread();
    const restoreSockets = dropSockets();
    await screen.findByText('Chat unavailable');

    restoreSockets();

    await waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());
  });

  test('offline, Send is disabled and the draft stays', async () => {
    const { device } = await launchThread();
    await fillField('Message', 'In gold?');

    await device.goOffline();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('In gold?');
  });

  test('blocking the store replaces the send box', async () => {
    await launchThread();
    await pressButton('More options');
    await pressButton('Block Maison Verte');

    await pressButton('Block');

    expect(await screen.findByText('You blocked this store')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
