import { expect, test } from '@jest/globals';

import { mergeMessages } from '../../src/features/chat/message-cache';
import { createThreadRows } from '../../src/screens/chat-thread/thread-rows';

test('mergeMessages orders messages that arrive twice or out of order', () => {
  const createMessages = (numbers) => numbers.map((sequenceNumber) => ({ sequenceNumber }));

  const messages = mergeMessages(createMessages([1, 3]), createMessages([3, 2]));

  expect(messages).toEqual(createMessages([1, 2, 3]));
});

test.each([
  ['2027-06-12T10:00', '2027-06-12T10:59', false],
  ['2027-06-12T10:00', '2027-06-12T11:01', true],
  ['2027-06-12T23:59', '2027-06-13T00:01', true],
])('messages at %s and %s have a separator between them: %s', (first, second, expected) => {
  const messages = [first, second].map((time) => ({ createdAt: new Date(time).toISOString() }));

  const [lastRow] = createThreadRows({ userId: '1', messages, unsentMessages: [] });

  expect(lastRow.hasSeparator).toBe(expected);
});
