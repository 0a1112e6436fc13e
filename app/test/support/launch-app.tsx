import { cleanup, render } from '@testing-library/react-native';

import { createTestDevice } from './test-device';
import { requireSuccess } from './test-server';
import { createApp } from '../../src/create-app';
import { SessionStore } from '../../src/features/session/session-store';

/**
 * Starts the whole app, closing any that is running, and returns its device.
 * `user`, from `createCustomer` or `createDesigner`, is signed in first.
 */
export async function launchApp({ user, mode, device = createTestDevice() } = {}) {
  await cleanup();
  if (user) {
    const storedUser = await requireSuccess(user.get('/me'));
    const session = { token: user.token, user: { ...storedUser, mode: mode ?? storedUser.mode } };
    await new SessionStore(device).startSession(session);
  }
  const App = createApp(device);
  await render(<App />);
  return device;
}
