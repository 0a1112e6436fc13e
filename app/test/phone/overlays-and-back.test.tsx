import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  describeOnAndroid,
  describeOnIos,
  findProductScreen,
  openAccount,
  openPhotoViewer,
  openProductMenu,
} from './phone-helpers';
import { fillField, pressButton, pressHardwareBack } from '../support/user-actions';

const UNKNOWN_ID = '0'.repeat(24);

async function openEditedForm() {
  const device = await openAccount();
  await pressButton('Submit ticket');
  await fillField('Subject', 'Sleeve length');
  return device;
}

function getDialog() {
  return screen.container.queryAll(({ props }) => props.role === 'dialog')[0];
}

function dragDown(gestureTestId, translationY) {
  const event = { translationY, velocityY: 0 };
  return act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), [event, event]));
}

describeOnAndroid('the hardware back button', () => {
  test('closes a sheet and keeps its screen', async () => {
    await openProductMenu();

    await pressHardwareBack();

    expect(await findProductScreen()).toBeOnTheScreen();
  });

  test('closes the photo viewer and keeps its screen', async () => {
    await openPhotoViewer();

    await pressHardwareBack();

    expect(await findProductScreen()).toBeOnTheScreen();
  });

  test('asks before leaving a form with edits', async () => {
    await openEditedForm();

    await pressHardwareBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('declines a confirmation', async () => {
    await openEditedForm();
    await pressButton('Back');
    await screen.findByText('Discard your changes?');

    await pressHardwareBack();

    expect(await screen.findByDisplayValue('Sleeve length')).toBeOnTheScreen();
  });

  test('returns from another tab to the first', async () => {
    await openAccount();

    await pressHardwareBack();

    expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
  });

  test('leaves the app from the first tab', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    await openAccount();
    await pressHardwareBack();

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describeOnIos('without a back button', () => {
  test('a swipe back asks before leaving a form with edits', async () => {
    await openEditedForm();

    // The native stack cancels the swipe of a screen that prevents removal, and reports it.
    await fireEvent(screen.getByLabelText('Subject'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    ['a sheet', openProductMenu],
    ['the photo viewer', openPhotoViewer],
  ])("VoiceOver's escape gesture closes %s", async (_name, openOverlay) => {
    await openOverlay();

    await fireEvent(getDialog(), 'accessibilityEscape');

    expect(await findProductScreen()).toBeOnTheScreen();
  });
});

test.each([
  ['sheet-header-drag', openProductMenu],
  ['sheet-content-drag', openProductMenu],
  ['photo-viewer-drag', openPhotoViewer],
])('a long %s closes the overlay', async (gestureTestId, openOverlay) => {
  await openOverlay();

  await dragDown(gestureTestId, 120);

  expect(await findProductScreen()).toBeOnTheScreen();
});

test('a link closes an open menu', async () => {
  const device = await openProductMenu();

  await device.openLink(`toile://posts/${UNKNOWN_ID}`);

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a tapped notification declines an open confirmation', async () => {
  const device = await openEditedForm();
  await pressButton('Back');
  await screen.findByText('Discard your changes?');

  await device.push.tapNotification({ type: 'order', role: 'customer', orderId: UNKNOWN_ID });
  await screen.findByRole('heading', { name: 'Project' });
  await pressButton('Back');

  expect(await screen.findByDisplayValue('Sleeve length')).toBeOnTheScreen();
});

test("an opened sheet takes the screen reader's focus", async () => {
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await openProductMenu();

  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1));
});

test('the photo viewer decodes the whole file, so that a zoom is sharp', async () => {
  await openPhotoViewer();

  const [image] = getDialog().queryAll(({ props }) => 'allowDownscaling' in props);

  expect(image.props.allowDownscaling).toBe(false);
});

test('a short drag leaves a sheet open', async () => {
  await openProductMenu();

  await dragDown('sheet-content-drag', 40);

  expect(screen.getByRole('button', { name: 'Block Maison Verte' })).toBeOnTheScreen();
});

test('a drag on scrolled content leaves a sheet open', async () => {
  await openProductMenu();
  const [scrollView] = getDialog().queryAll(({ type }) => type === 'RCTScrollView');
  await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 50 } } });

  await dragDown('sheet-content-drag', 120);

  expect(screen.getByRole('button', { name: 'Block Maison Verte' })).toBeOnTheScreen();
});
