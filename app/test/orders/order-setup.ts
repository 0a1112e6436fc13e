import { launchApp } from '../support/launch-app';
import {
  createCustomer,
  createDesigner,
  createOrder,
  requireSuccess,
  server,
} from '../support/test-server';
import { openTab, pressButton, pressControl } from '../support/user-actions';

/** An order for the Emerald wrap gown, at 100.00 by default, from Amara to Maison Verte. */
export async function prepareOrder({ storeFields, ...orderFields } = {}) {
  const [designer, customer] = await Promise.all([
    createDesigner(server, { name: 'Maison Verte', ...storeFields }),
    createCustomer(server),
  ]);
  const order = await createOrder(server, { designer, customer, ...orderFields });
  return { designer, customer, order };
}

/** Like `prepareOrder`, shipped and with an open fit report. */
export async function prepareReportedOrder() {
  const fixture = await prepareOrder({ status: 'shipped' });
  const body = { kind: 'fit', text: 'The waist is tight.' };
  const reportsPath = `/orders/${fixture.order.id}/problem-reports`;
  const report = await requireSuccess(fixture.customer.post(reportsPath, body));
  return { ...fixture, reportPath: `${reportsPath}/${report.id}` };
}

export async function openProjects(customer) {
  const device = await launchApp({ user: customer });
  await openTab(/^Projects/);
  return device;
}

/** Opens the order of `prepareOrder` as its customer. */
export async function openCustomerProject(customer, filter = 'Active') {
  const device = await openProjects(customer);
  await pressControl('radio', filter);
  await pressButton(/Emerald wrap gown/);
  return device;
}

/** Opens the order of `prepareOrder` from the dashboard. */
export async function openDesignerProject(designer) {
  await launchApp({ user: designer });
  await pressButton(/Emerald wrap gown/);
}
