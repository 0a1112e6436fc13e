import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { closeOpenProblemReport } from '../../src/modules/orders/problem-report-service.ts';
import { requireSuccess, uploadImage } from '../support/factories.ts';
import { pauseNextCall } from '../support/fault-injection.ts';
import { listItems } from '../support/list-helpers.ts';
import {
  getOrder,
  patchStatus,
  postProblemReport,
  prepareOrder,
} from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { advanceDays } from '../support/time-helpers.ts';

const server = setUpTestServer();

async function prepareOpenReport() {
  const scenario = await prepareOrder(server, { status: 'shipped' });
  const report = await requireSuccess(postProblemReport(scenario.customer, scenario.order));
  return { ...scenario, reportUrl: `/orders/${scenario.order.id}/problem-reports/${report.id}` };
}

// The order is placed at noon on day 0 and is due on day 21.
test.each([
  ['shipped', 0],
  ['in_progress', 22],
  ['completed', 0],
  ['completed', 35],
])('a %s order can be reported on day %d', async (status, dayCount) => {
  const { customer, order } = await prepareOrder(server, { status });
  await advanceDays(server, dayCount, [customer]);

  expect((await getOrder(customer, order)).canReportProblem).toBe(true);
  expect((await postProblemReport(customer, order)).body).toMatchObject({
    kind: 'fit',
    status: 'open',
  });
});

test.each([
  ['paid', 0],
  ['ready', 21],
  ['completed', 36],
  ['cancelled', 22],
])('a %s order cannot be reported on day %d', async (status, dayCount) => {
  const { customer, order } = await prepareOrder(server, { status });
  await advanceDays(server, dayCount, [customer]);

  expect((await getOrder(customer, order)).canReportProblem).toBe(false);
  expect((await postProblemReport(customer, order)).error.code).toBe('problem_report_not_allowed');
});

test('the designer cannot open a report', async () => {
  const { designer, order } = await prepareOrder(server, { status: 'shipped' });

  expect((await postProblemReport(designer, order)).error.code).toBe('not_found');
});

test("the designer can load a report's private photo", async () => {
  const { designer, customer, order } = await prepareOrder(server, { status: 'shipped' });
  const { url } = await uploadImage(customer, 'order');

  await postProblemReport(customer, order, { imageUrls: [url] });

  expect((await designer.get(url)).status).toBe(200);
});

test('one of three concurrent reports is opened', async () => {
  const { customer, order } = await prepareOrder(server, { status: 'shipped' });

  const responses = await Promise.all([1, 2, 3].map(() => postProblemReport(customer, order)));

  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual([
    'problem_report_open',
    'problem_report_open',
  ]);
});

test('a retry with the same key returns the first report', async () => {
  const { customer, order } = await prepareOrder(server, { status: 'shipped' });
  const headers = { 'idempotency-key': randomUUID() };
  const firstResponse = await postProblemReport(customer, order, {}, headers);

  const retryResponse = await postProblemReport(customer, order, {}, headers);

  expect(retryResponse.body).toEqual(firstResponse.body);
});

test('the designer cannot complete an order with an open report', async () => {
  const { designer, order } = await prepareOpenReport();

  expect((await patchStatus(designer, order, 'completed')).error.code).toBe('problem_report_open');
});

test('a report that is opened during the completion request prevents it', async () => {
  const { designer, customer, order } = await prepareOrder(server, { status: 'shipped' });
  const completion = pauseNextCall(server.database.orders, 'findOneAndUpdate');
  const responsePromise = patchStatus(designer, order, 'completed');
  await completion.startedPromise;

  await postProblemReport(customer, order);
  completion.resume();

  expect((await responsePromise).error.code).toBe('problem_report_open');
});

test('the designer can complete the order once the customer closes the report', async () => {
  const { designer, customer, order, reportUrl } = await prepareOpenReport();

  await customer.post(`${reportUrl}/close`);

  expect((await patchStatus(designer, order, 'completed')).body.status).toBe('completed');
});

test('confirming receipt closes the open report', async () => {
  const { customer, order } = await prepareOpenReport();

  const { body } = await patchStatus(customer, order, 'completed');

  expect(body.problemReports).toMatchObject([
    { status: 'closed', closedAt: '2040-01-10T12:00:00.000Z' },
  ]);
});

test("the customer sees the designer's answer", async () => {
  const { designer, customer, order, reportUrl } = await prepareOpenReport();

  await designer.put(`${reportUrl}/response`, { text: 'I will let it out.' });

  expect((await getOrder(customer, order)).problemReports).toMatchObject([
    { status: 'open', response: { text: 'I will let it out.' } },
  ]);
});

test('the customer cannot answer a report', async () => {
  const { customer, reportUrl } = await prepareOpenReport();

  expect((await customer.put(`${reportUrl}/response`, { text: 'Fixed.' })).error.code).toBe(
    'not_found',
  );
});

test('a closed report cannot be answered', async () => {
  const { designer, customer, reportUrl } = await prepareOpenReport();
  await customer.post(`${reportUrl}/close`);

  const response = await designer.put(`${reportUrl}/response`, { text: 'Fixed.' });

  expect(response.error.code).toBe('problem_report_not_allowed');
});

test('the designer cannot close a report', async () => {
  const { designer, reportUrl } = await prepareOpenReport();

  expect((await designer.post(`${reportUrl}/close`)).error.code).toBe('not_found');
});

test('closing an earlier report again leaves a later one open', async () => {
  const { designer, customer, order, reportUrl } = await prepareOpenReport();
  await customer.post(`${reportUrl}/close`);
  await postProblemReport(customer, order);

  await customer.post(`${reportUrl}/close`);

  expect((await patchStatus(designer, order, 'completed')).error.code).toBe('problem_report_open');
});

test.each(['customer', 'designer'])(
  'escalating twice gives the %s one linked ticket',
  async (role) => {
    const { order, reportUrl, [role]: user } = await prepareOpenReport();

    await user.post(`${reportUrl}/escalate`);
    const { body } = await user.post(`${reportUrl}/escalate`);

    expect(body.escalatedAt).toBe('2040-01-10T12:00:00.000Z');
    expect(await listItems(user, '/tickets')).toMatchObject([
      { orderId: order.id, subject: 'Fit problem: Emerald wrap gown' },
    ]);
  },
);

test('support closes the open report', async () => {
  const { customer, order } = await prepareOpenReport();

  await closeOpenProblemReport(server.context, order.id);

  expect((await getOrder(customer, order)).problemReports).toMatchObject([{ status: 'closed' }]);
});

test('refuses an eleventh report', async () => {
  const { customer, order } = await prepareOrder(server, { status: 'shipped' });
  for (let index = 0; index < 10; index += 1) {
    await postProblemReport(customer, order);
    await closeOpenProblemReport(server.context, order.id);
  }

  expect((await postProblemReport(customer, order)).error.code).toBe('limit_exceeded');
});
