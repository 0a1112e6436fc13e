import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/launch-app';
import { failRequests, holdResponses, requestLog } from '../support/test-network';
import { createCustomer, requireSuccess, server } from '../support/test-server';
import { openTab, pressButton } from '../support/user-actions';

test('a list that reaches its end during a refetch loads the next page afterwards', async () => {
  const user = await createCustomer(server);
  const fields = { type: 'question', subject: 'Sleeve length', body: 'Where does it start?' };
  await Promise.all(
    Array.from({ length: 21 }, () => requireSuccess(user.post('/tickets', fields))),
  );
  await launchApp({ user });
  await openTab('Account');
  // The first visit caches the first page only.
  const restoreRequests = failRequests(/^GET \/tickets\?cursor/);
  await pressButton('My tickets');
  await screen.findByText("Couldn't connect");
  await pressButton('Back');
  restoreRequests();
  const releaseResponses = holdResponses(/^GET \/tickets$/);
  await pressButton('My tickets');
  await screen.findAllByText('Sleeve length');
  requestLog.length = 0;

  releaseResponses();

  await waitFor(() => expect(requestLog.join()).toContain('GET /tickets?cursor='));
});
