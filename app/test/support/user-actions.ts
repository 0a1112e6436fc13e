import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { server } from './test-server';

/** Waits for the one enabled control with this role and accessible name, then presses it. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Replaces the field's text and leaves the field. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
}

export async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Starts on Welcome. */
export async function signIn(email) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillField('Code', await server.getSignInCode(email));
}

/** Starts on a customer tab. */
export async function signOut() {
  await openTab('Account');
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}
