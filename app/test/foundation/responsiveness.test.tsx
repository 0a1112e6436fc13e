import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createConversation, openThread, postMessage, waitForSocket } from '../chat/chat-helpers';
import { prepareOrder } from '../orders/order-setup';
import { launchApp } from '../support/launch-app';
import { dropSockets, holdResponses, listRequests } from '../support/test-network';
import { openTab, pressButton } from '../support/user-actions';

const mockOnListRender = jest.fn();

function mockWithProfiler(List) {
  return function ProfiledList(props) {
    return (
      <Profiler id="list" onRender={mockOnListRender}>
        <List {...props} />
      </Profiler>
    );
  };
}

// The real lists, each inside a Profiler.
jest.mock('@shopify/flash-list', () => {
  const { FlashList } = jest.requireActual('@shopify/flash-list');
  return { FlashList: mockWithProfiler(FlashList) };
});
jest.mock('react-native/Libraries/Lists/FlatList', () => ({
  default: mockWithProfiler(jest.requireActual('react-native/Libraries/Lists/FlatList').default),
}));

afterEach(() => {
  jest.useRealTimers();
  mockOnListRender.mockClear();
});

/** Stops the timers first, so that no debounce or background update is counted. */
async function countListRendersWhileTyping(field) {
  expect(mockOnListRender).toHaveBeenCalled();
  holdResponses(/./);
  await waitFor(
    () => {
      const recentRenderCount = mockOnListRender.mock.calls.length;
      mockOnListRender.mockClear();
      expect(recentRenderCount).toBe(0);
    },
    { interval: 500 },
  );

  jest.useFakeTimers();
  await fireEvent.changeText(field, 'A');
  await fireEvent.changeText(field, 'Am');
  return mockOnListRender.mock.calls.length;
}

describe('typing', () => {
  test('in a search field re-renders no list', async () => {
    const { designer } = await prepareOrder();
    await launchApp({ user: designer });
    await openTab('Clients');
    await screen.findByText('Ordered · 1 project');
    await waitForSocket();

    expect(await countListRendersWhileTyping(screen.getByLabelText('Search by name'))).toBe(0);
  });

  test('in the composer re-renders no list', async () => {
    const { customer, channel } = await createConversation();
    await postMessage(customer, channel, 'Hello');
    await launchApp({ user: customer });
    await waitForSocket();
    await openThread();
    await screen.findByText(/^Sent /);

    expect(await countListRendersWhileTyping(screen.getByLabelText('Message'))).toBe(0);
  });
});

test('the dashboard needs one request for its content', async () => {
  const { designer } = await prepareOrder();
  // A socket that connects refreshes the screen, in case it missed an event.
  dropSockets();

  await launchApp({ user: designer });

  await screen.findByText('Emerald wrap gown');
  expect(listRequests(/dashboard|orders|balance|stores/)).toEqual(['GET /dashboard']);
});

describe('project detail', () => {
  test("draws the list's copy in the first frame", async () => {
    const { designer } = await prepareOrder();
    await launchApp({ user: designer });
    holdResponses('GET /orders/');

    await pressButton(/Emerald wrap gown/);

    expect(screen.getByText('Your earnings')).toBeOnTheScreen();
  });

  test('needs one request for its content', async () => {
    const { designer, order } = await prepareOrder();
    await launchApp({ user: designer });
    await waitForSocket();

    await pressButton(/Emerald wrap gown/);

    await waitFor(() =>
      expect(listRequests(/^GET \/(orders|products|stores|users)/)).toEqual([
        `GET /orders/${order.id}`,
      ]),
    );
  });
});
