import { expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { describeOnIos, openAccount, openProductMenu } from './phone-helpers';
import { createPhoneNetworkMonitor } from '../../src/services/phone/phone-network-monitor';
import { setAppState } from '../chat/chat-helpers';
import { fillField, pressButton } from '../support/user-actions';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('going offline disables a menu action that writes, and says why', async () => {
  const device = await openProductMenu();

  await device.goOffline();

  const blockButton = screen.getByRole('button', { name: 'Block Maison Verte', disabled: true });
  expect(blockButton).toHaveTextContent(/You're offline/);
});

describeOnIos('VoiceOver', () => {
  test('announces the loss of the connection once, although two tabs are mounted', async () => {
    const device = await openAccount();
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await device.goOffline();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ["You're offline", { queue: true }],
    ]);
  });
});

test('returning to the foreground reads the network state again', async () => {
  const unsubscribe = createPhoneNetworkMonitor().subscribe(jest.fn());

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  unsubscribe();
});

test('a form keeps its edits through the background', async () => {
  await openAccount();
  await pressButton('Submit ticket');
  await fillField('Subject', 'Sleeve length');

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByDisplayValue('Sleeve length')).toBeOnTheScreen();
});

test('a system alert does not count as leaving the foreground', async () => {
  await openAccount();

  await setAppState('inactive');

  expect(focusManager.isFocused()).toBe(true);
});
