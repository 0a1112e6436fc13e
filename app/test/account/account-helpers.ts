import { launchApp } from '../support/launch-app';
import { openTab, pressButton } from '../support/user-actions';

/** Launches the app for `user` and presses `buttonNames` in turn, from the Account tab. */
export async function openAccount(user, ...buttonNames) {
  const device = await launchApp({ user, mode: 'customer' });
  await openTab('Account');
  for (const buttonName of buttonNames) await pressButton(buttonName);
  return device;
}
