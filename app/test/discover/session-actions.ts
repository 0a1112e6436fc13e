import { screen } from '@testing-library/react-native';

import { server } from '../support/test-server';
import { fillField, openTab, pressButton } from '../support/user-actions';

export async function signIn(email) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillField('Code', await server.getSignInCode(email));
}

export async function signOut() {
  await openTab('Account');
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}
