import fileSystem from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from '../support/api-client.ts';
import { TEST_IMAGE, createCustomer, postImage, uploadImage } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const anonymousClient = createApiClient(server);

/** Lets one `writeFile` succeed and fails the next with `code`. */
function failSecondFileWrite(code) {
  const { writeFile } = fileSystem;
  const writeFileSpy = vi
    .spyOn(fileSystem, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  syncBuiltinESMExports();
  onTestFinished(() => {
    writeFileSpy.mockRestore();
    syncBuiltinESMExports();
  });
}

test('refuses an upload without a token', async () => {
  expect((await postImage(anonymousClient, 'avatar')).error.code).toBe('unauthenticated');
});

test('refuses an unknown purpose', async () => {
  const { error } = await postImage(await createCustomer(server), 'poster');

  expect(Object.keys(error.fields)).toEqual(['purpose']);
});

test('refuses a request that is not multipart', async () => {
  const customer = await createCustomer(server);

  const { error } = await customer.post('/media?purpose=avatar', {});

  expect(Object.keys(error.fields)).toEqual(['file']);
});

test.each([
  ['no boundary', 'multipart/form-data', 'content'],
  [
    'no closing boundary',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncontent',
  ],
])('refuses a multipart body with %s', async (_description, contentType, body) => {
  const customer = await createCustomer(server);

  const { error } = await customer.post('/media?purpose=avatar', body, {
    'content-type': contentType,
  });

  expect(error.code).toBe('validation_failed');
});

test("does not use the client's file name", async () => {
  const customer = await createCustomer(server);
  const form = new FormData();
  form.append('file', new Blob([TEST_IMAGE]), '../../photo.png');

  const { body } = await customer.post('/media?purpose=avatar', form);

  expect(body.url).toMatch(/^\/media\/users\/[0-9a-f]{24}\/[0-9a-f]{24}\.webp$/);
});

test('serves a public upload without a token, for shared caches', async () => {
  const { url } = await uploadImage(await createCustomer(server), 'avatar');

  const { headers } = await anonymousClient.get(url);

  expect(headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('refuses a width that is not stored', async () => {
  const { url } = await uploadImage(await createCustomer(server), 'avatar');

  const { error } = await anonymousClient.get(`${url}?width=500`);

  expect(Object.keys(error.fields)).toEqual(['width']);
});

test.each(['chat', 'order'])(
  'serves a %s upload to its owner, for private caches',
  async (purpose) => {
    const owner = await createCustomer(server);
    const { url } = await uploadImage(owner, purpose);

    const { headers } = await owner.get(url);

    expect(headers['cache-control']).toBe('private, max-age=31536000, immutable');
  },
);

test('refuses a private upload without a token', async () => {
  const { url } = await uploadImage(await createCustomer(server), 'chat');

  expect((await anonymousClient.get(url)).error.code).toBe('unauthenticated');
});

test('hides a private upload from another user', async () => {
  const { url } = await uploadImage(await createCustomer(server), 'chat');
  const otherUser = await createCustomer(server);

  expect((await otherUser.get(url)).error.code).toBe('not_found');
});

test.each(['/%70rivate/', '/private%2f', '/x/..%2fprivate/', '//private/'])(
  'does not serve a private upload through the path segment %s',
  async (segment) => {
    const { url } = await uploadImage(await createCustomer(server), 'chat');

    const { error } = await anonymousClient.get(url.replace('/private/', segment));

    expect(error.code).toBe('not_found');
  },
);

test('does not serve a file through a path that leaves the media directory', async () => {
  const { url } = await uploadImage(await createCustomer(server), 'avatar');
  const directoryName = path.basename(server.mediaDirectory);

  const { error } = await anonymousClient.get(
    url.replace('/media/', `/media/..%2f${directoryName}/`),
  );

  expect(error.code).toBe('not_found');
});

test('answers not_found, uncached, when the file of an upload is missing', async () => {
  const customer = await createCustomer(server);
  const { url } = await uploadImage(customer, 'avatar');
  await fileSystem.rm(path.join(server.mediaDirectory, 'users', customer.id), { recursive: true });

  const { error, headers } = await customer.get(url);

  expect([error.code, headers['cache-control']]).toEqual(['not_found', 'no-store']);
});

test("refuses to attach another user's upload", async () => {
  const { url } = await uploadImage(await createCustomer(server), 'avatar');
  const otherUser = await createCustomer(server);

  const { error } = await otherUser.patch('/me', { avatarUrl: url });

  expect(Object.keys(error.fields)).toEqual(['avatarUrl']);
});

test('refuses to attach a private upload to a public field', async () => {
  const customer = await createCustomer(server);
  const { url } = await uploadImage(customer, 'chat');

  const { error } = await customer.patch('/me', { avatarUrl: url });

  expect(Object.keys(error.fields)).toEqual(['avatarUrl']);
});

test('refuses an upload once the account stores 2 GiB', async () => {
  const customer = await createCustomer(server);
  const { url } = await uploadImage(customer, 'avatar');
  await server.database.uploads.updateOne({ _id: url }, { $set: { byteCount: 2 * 1024 ** 3 } });

  expect((await postImage(customer, 'avatar')).error.code).toBe('limit_exceeded');
});

test.each(['ENOSPC', 'EDQUOT'])('answers storage_full when a write fails with %s', async (code) => {
  const customer = await createCustomer(server);
  failSecondFileWrite(code);

  expect((await postImage(customer, 'avatar')).error.code).toBe('storage_full');
});

test.each(['ENOSPC', 'EIO'])('leaves no file behind when a write fails with %s', async (code) => {
  const customer = await createCustomer(server);
  failSecondFileWrite(code);

  await postImage(customer, 'avatar');

  const userDirectory = path.join(server.mediaDirectory, 'users', customer.id);
  expect(await fileSystem.readdir(userDirectory)).toEqual([]);
});
