import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { createApiClient } from '../../../server/test/support/api-client.ts';
import { launchThread, sendText, waitForSocket } from '../chat/chat-helpers';
import { launchApp } from '../support/launch-app';
import { createTestDevice, readStoredText } from '../support/test-device';
import { failRequests, holdResponses, interceptRequests } from '../support/test-network';
import { createCustomer, createDesigner, createPost, server } from '../support/test-server';
import { fillField, openTab, pressButton, pressControl, signOut } from '../support/user-actions';

const EMAIL = 'ada@example.com';

afterEach(() => {
  jest.restoreAllMocks();
});

async function submitEmail(email, buttonName = 'Sign in') {
  await pressButton(buttonName);
  await fillField('Email', email);
  await pressButton('Send code');
}

/** Returns the mailed code once the code screen is open. */
async function requestCode(email = EMAIL, buttonName = 'Sign in') {
  await submitEmail(email, buttonName);
  await screen.findByText('Check your email');
  return server.getSignInCode(EMAIL);
}

describe('signing in', () => {
  test('acceptance 1: a new user signs up, sets up a profile and sees "No posts yet"', async () => {
    await launchApp();

    await fillField('Code', await requestCode(EMAIL, 'Sign up'));
    await fillField('Name', 'Ada');
    await pressButton('Continue');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  test('an email with spaces and capitals opens the existing account', async () => {
    await createCustomer(server, { email: EMAIL, displayName: 'Ada' });
    await launchApp();

    await fillField('Code', await requestCode(' Ada@Example.com '));
    await openTab('Account');

    expect(await screen.findByText('Ada')).toBeOnTheScreen();
  });

  test('a code pasted with a space is accepted', async () => {
    await launchApp();
    const code = await requestCode();

    await fillField('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  test('a wrong code is explained and cleared', async () => {
    await launchApp();
    const code = await requestCode();

    await fillField('Code', `${(Number(code[0]) + 1) % 10}${code.slice(1)}`);

    expect(await screen.findByText(/That code didn't work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  test('a code resent after the countdown signs in', async () => {
    await launchApp();
    await requestCode();
    const getRealTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);

    await pressButton('Resend code');
    await screen.findByText('New code sent');
    await fillField('Code', await server.getSignInCode(EMAIL));

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  test.each([
    ['the mail server', () => server.setMailAvailable(false)],
    ['the API', () => failRequests('POST /auth/codes')],
  ])('sign-in is unavailable while %s is unreachable', async (_name, causeOutage) => {
    await causeOutage();
    await launchApp();

    await submitEmail(EMAIL);

    expect(await screen.findByText('Sign-in unavailable, try again')).toBeOnTheScreen();
  });

  test('a code that did not reach the API can be sent again without retyping', async () => {
    await launchApp();
    const code = await requestCode();
    const restoreRequests = failRequests('POST /auth/sessions');
    await fillField('Code', code);
    await screen.findByText('Sign-in unavailable, try again');

    restoreRequests();
    await pressButton('Continue');

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  test('a sixth code within an hour is refused', async () => {
    const client = createApiClient(server);
    await Promise.all([1, 2, 3, 4, 5].map(() => client.post('/auth/codes', { email: EMAIL })));
    await launchApp();

    await submitEmail(EMAIL);

    expect(await screen.findByText('Too many attempts')).toBeOnTheScreen();
  });

  test('a suspended account is given the support address', async () => {
    const { id } = await createCustomer(server, { email: EMAIL });
    await server.updateDocuments('users', { _id: id }, { $set: { isSuspended: true } });
    await launchApp();

    await fillField('Code', await requestCode());

    expect(await screen.findByText(/^Write to \S+@\S+ if/)).toBeOnTheScreen();
    expect(screen.getByText('This account is suspended')).toBeOnTheScreen();
  });

  test('the token is kept in secure storage only', async () => {
    await createCustomer(server, { email: EMAIL });
    const device = await launchApp();

    await fillField('Code', await requestCode());
    await waitFor(() => expect(readStoredText(device)).toContain('listFeed'));

    const token = device.secureStorage.values.get('session.token');
    expect((await createApiClient(server, token).get('/me')).body.email).toBe(EMAIL);
    expect(readStoredText(device)).not.toContain(token);
  });

  test('the terms can be read before signing up', async () => {
    await launchApp();

    await pressButton('Sign up');
    await pressControl('link', 'Terms of use');

    expect(await screen.findByRole('heading', { name: 'Your account' })).toBeOnTheScreen();
  });
});

test('a session that the first release stored stays signed in', async () => {
  const { id, token } = await createCustomer(server, { email: EMAIL });
  const device = createTestDevice();
  device.secureStorage.values.set('session.token', token);
  device.storage.values.set(
    'session.user',
    `{"id":"${id}","displayName":"Amara","avatarUrl":null,"authId":"1","email":"${EMAIL}","mode":"customer","storeId":null,"createdAt":"2027-01-04T09:00:00.000Z"}`,
  );

  await launchApp({ device });

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a session that was stored without some fields of User stays signed in', async () => {
  const device = await launchApp({ user: await createCustomer(server) });
  const { authId, createdAt, ...storedUser } = JSON.parse(
    device.storage.values.get('session.user'),
  );
  await screen.unmount();
  device.storage.values.set('session.user', JSON.stringify(storedUser));

  await launchApp({ device });

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

describe('signing out', () => {
  test('the confirmation warns about an unsent message', async () => {
    await launchThread();
    failRequests(/POST .*messages/);
    await sendText('In gold?');
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Account');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(
      await screen.findByText(/Messages that haven't been sent will be lost/),
    ).toBeOnTheScreen();
  });

  test('the token is revoked', async () => {
    const user = await createCustomer(server);
    await launchApp({ user });

    await signOut();

    expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
    expect((await user.get('/me')).status).toBe(401);
  });

  test('a socket that closes before the response is not reported as an expiry', async () => {
    await launchApp({ user: await createCustomer(server) });
    await waitForSocket();
    holdResponses('DELETE /auth/sessions/current');

    await signOut();

    await screen.findByRole('button', { name: 'Sign up' });
    expect(screen.queryByText(/^Your session has expired/)).toBeNull();
  });

  test('cached data and images are erased', async () => {
    await createPost(await createDesigner(server), { caption: 'Gold silk' });
    const user = await createCustomer(server);
    const device = await launchApp({ user });
    await waitFor(() => expect(readStoredText(device)).toContain('Gold silk'));

    await signOut();
    await screen.findByRole('button', { name: 'Sign up' });

    expect([...device.storage.values.keys()]).toEqual([]);
    expect([...device.secureStorage.values.keys()]).toEqual([]);
    expect(device.photos.clearImageCache).toHaveBeenCalled();
  });

  test('an unreachable API does not prevent signing out on this phone', async () => {
    await launchApp({ user: await createCustomer(server) });
    failRequests('DELETE /auth/sessions/current');

    await signOut();
    await pressButton('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
  });
});

test('the app restarts from the crash screen, still signed in', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const restoreRequests = interceptRequests('GET /feed', async () =>
    Response.json({ items: [{ id: 'malformed' }], nextCursor: null }),
  );
  await launchApp({ user: await createCustomer(server) });
  await screen.findByText('Restart Toile');

  restoreRequests();
  await pressButton('Restart Toile');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});
