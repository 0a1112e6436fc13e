import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from '../support/api-client.ts';
import { requireSuccess, signIn } from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const EMAIL = 'ada@example.com';
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const server = setUpTestServer();
const client = createApiClient(server);

function postCodeRequest(email = EMAIL) {
  return client.post('/auth/codes', { email });
}

async function requestCode(email = EMAIL) {
  await requireSuccess(postCodeRequest(email));
  return server.getSignInCode(email);
}

function submitCode(code, email = EMAIL) {
  return client.post('/auth/sessions', { email, code });
}

/** Submits `codeCount` distinct codes, none equal to `correctCode`, in parallel. */
function submitIncorrectCodes(correctCode, codeCount) {
  const codes = Array.from({ length: codeCount }, (_, index) =>
    String((Number(correctCode) + index + 1) % 1_000_000).padStart(6, '0'),
  );
  return Promise.all(codes.map((code) => submitCode(code)));
}

async function exhaustFailedAttemptQuota() {
  for (let index = 0; index < 4; index++) await submitIncorrectCodes(await requestCode(), 5);
}

function stubRandomInt(value) {
  const randomInt = vi.spyOn(crypto, 'randomInt').mockReturnValue(value);
  syncBuiltinESMExports();
  onTestFinished(() => {
    randomInt.mockRestore();
    syncBuiltinESMExports();
  });
  return randomInt;
}

test('draws the code from all six-digit values with crypto.randomInt', async () => {
  const randomInt = stubRandomInt(42_917);

  const code = await requestCode();

  expect([code, randomInt.mock.calls]).toEqual(['042917', [[1_000_000]]]);
});

test('stores only a keyed hash of the code', async () => {
  stubRandomInt(42_917);

  await requestCode();

  expect(await server.database.signInCodes.findOne()).toEqual({
    _id: EMAIL,
    codeHash: '9e722eef4dba1d37065c301406a2f411f97291ef4bf0e342c6034479194c7138',
    attemptCount: 0,
    expiresAt: expect.any(Date),
  });
});

test.each(['042917', '042 917', '042-917', '٠٤٢٩١٧'])(
  'accepts the code typed as %j',
  async (text) => {
    stubRandomInt(42_917);
    await requestCode();

    expect((await submitCode(text)).status).toBe(200);
  },
);

test('treats emails that differ in case and surrounding spaces as one account', async () => {
  const user = await signIn(server, EMAIL);
  await postCodeRequest(' Ada@Example.com ');

  const { body } = await submitCode(await server.getSignInCode(EMAIL), ' Ada@Example.com ');

  expect(body.user.id).toBe(user.id);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 400],
])('answers a correct code after %i ms with status %i', async (delayMs, expectedStatus) => {
  const code = await requestCode();
  server.clock.advanceBy(delayMs);

  expect((await submitCode(code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'answers a correct code after %i incorrect ones with status %i',
  async (codeCount, expectedStatus) => {
    const code = await requestCode();
    await submitIncorrectCodes(code, codeCount);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  },
);

test('refuses a code that was already used', async () => {
  const code = await requestCode();
  await submitCode(code);

  expect((await submitCode(code)).error.code).toBe('invalid_code');
});

test('creates one session from parallel submissions of the correct code', async () => {
  const code = await requestCode();

  const responses = await createMany(5, () => submitCode(code));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
});

test('compares only 5 of 100 parallel guesses', async () => {
  await submitIncorrectCodes(await requestCode(), 100);

  const quota = await server.database.signInQuotas.findOne({ _id: EMAIL });

  expect(quota.failedAttempts).toHaveLength(5);
});

test('a new code replaces the earlier one', async () => {
  stubRandomInt(111_111).mockReturnValueOnce(222_222);
  const earlierCode = await requestCode();
  await requestCode();

  expect((await submitCode(earlierCode)).error.code).toBe('invalid_code');
});

test("refuses another email's code", async () => {
  stubRandomInt(111_111).mockReturnValueOnce(222_222);
  const otherCode = await requestCode('bola@example.com');
  await requestCode();

  expect((await submitCode(otherCode)).error.code).toBe('invalid_code');
});

test('accepts 5 of 8 parallel code requests for one email', async () => {
  const responses = await createMany(8, () => postCodeRequest());

  expect(responses.map(({ status }) => status).sort()).toEqual([
    204, 204, 204, 204, 204, 429, 429, 429,
  ]);
});

test.each([
  [HOUR_MS - 1, 429],
  [HOUR_MS, 204],
])('answers a sixth code request after %i ms with status %i', async (delayMs, expectedStatus) => {
  await createMany(5, () => postCodeRequest());
  server.clock.advanceBy(delayMs);

  expect((await postCodeRequest()).status).toBe(expectedStatus);
});

test.each([
  [23, 429],
  [24, 200],
])(
  'answers a correct code %i hours after 20 failures with status %i',
  async (hourCount, expectedStatus) => {
    await exhaustFailedAttemptQuota();
    server.clock.advanceBy(hourCount * HOUR_MS);

    expect((await submitCode(await requestCode())).status).toBe(expectedStatus);
  },
);

test('answers a code request in the same way for known and unknown emails', async () => {
  await signIn(server, EMAIL);

  const responses = [await postCodeRequest(EMAIL), await postCodeRequest('new@example.com')];

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

test('answers an incorrect code in the same way for known and unknown emails', async () => {
  await signIn(server, EMAIL);

  const knownResponse = await submitCode('000000', EMAIL);
  const unknownResponse = await submitCode('000000', 'new@example.com');

  expect(unknownResponse.body).toEqual(knownResponse.body);
});

test('does not count requests that failed to send against the quota', async () => {
  server.mailSender.isAvailable = false;
  await createMany(5, () => postCodeRequest());
  server.mailSender.isAvailable = true;

  expect((await postCodeRequest()).status).toBe(204);
});

test('keeps the delivered code valid when a resend fails', async () => {
  const code = await requestCode();
  server.mailSender.isAvailable = false;
  await postCodeRequest();

  expect((await submitCode(code)).status).toBe(200);
});
