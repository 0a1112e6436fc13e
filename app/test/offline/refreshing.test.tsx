import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PRODUCT_NAME, getPhoto, launchCustomer } from './offline-helpers';
import { setAppState } from '../chat/chat-helpers';
import { holdResponses } from '../support/test-network';
import { createPost } from '../support/test-server';
import { openTab, pressButton } from '../support/user-actions';

afterEach(() => {
  jest.useRealTimers();
});

describe('refreshing', () => {
  test('reconnecting refreshes the screen', async () => {
    const { designer, device } = await launchCustomer();
    await device.goOffline();
    await createPost(designer, { caption: 'Posted meanwhile.' });

    await device.goOnline();

    expect(await screen.findByText('Posted meanwhile.')).toBeOnTheScreen();
  });

  test('reconnecting requests a photo that failed again', async () => {
    const { post, device } = await launchCustomer();
    const fileUrl = `${post.images[0].url}?width=1200`;
    await device.goOffline();
    await fireEvent(getPhoto(fileUrl), 'error', { nativeEvent: {} });

    await device.goOnline();

    expect(getPhoto(fileUrl)).toBeOnTheScreen();
  });

  test('returning to the foreground refreshes the screen', async () => {
    const { designer } = await launchCustomer();
    await setAppState('background');
    await createPost(designer, { caption: 'Posted meanwhile.' });

    await setAppState('active');

    expect(await screen.findByText('Posted meanwhile.')).toBeOnTheScreen();
  });

  test('a request over 10 seconds shows the timeout message, and Try again loads it', async () => {
    await launchCustomer();
    const releaseResponses = holdResponses('GET /orders');
    jest.useFakeTimers({ advanceTimers: true });
    await openTab('Projects');
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await screen.findByText('This is taking too long');
    releaseResponses();

    await pressButton('Try again');

    expect(await screen.findByText(PRODUCT_NAME)).toBeOnTheScreen();
  });
});
