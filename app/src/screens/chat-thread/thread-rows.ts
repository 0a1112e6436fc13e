import type { Channel, Message } from '@toile/contract';

import type { UnsentMessage } from '../../features/chat/outbox-store';
import {
  countDaysUntil,
  formatLongDate,
  formatShortDate,
  formatTime,
  parseDate,
} from '../../features/formatting/dates';

/** A longer pause gets a separator, as a new day does. */
const SEPARATOR_INTERVAL_MS = 60 * 60_000;

export interface ThreadRow {
  message: Message | UnsentMessage;
  isOwn: boolean;
  hasSeparator: boolean;
  /** False if the next message has the same sender. */
  isEndOfRun: boolean;
  isLatest: boolean;
}

export function isUnsent(message: Message | UnsentMessage): message is UnsentMessage {
  return 'status' in message;
}

function formatDay(instant: string): string {
  const dayCount = countDaysUntil(instant);
  if (dayCount === 0) return 'Today';
  return dayCount === -1 ? 'Yesterday' : formatLongDate(instant);
}

export function formatDayAndTime(instant: string): string {
  return `${formatDay(instant)} · ${formatTime(instant)}`;
}

function isSameDay(first: string, second: string): boolean {
  return parseDate(first).toDateString() === parseDate(second).toDateString();
}

export function describeDelivery(message: Message, channel: Channel): string {
  const { peerReadSequenceNumber, peerReadAt } = channel;
  if (peerReadAt === null || peerReadSequenceNumber < message.sequenceNumber) {
    return `Sent ${formatTime(message.createdAt)}`;
  }
  const isSeenThatDay = isSameDay(peerReadAt, message.createdAt);
  return `Seen ${isSeenThatDay ? formatTime(peerReadAt) : formatShortDate(peerReadAt)}`;
}

interface Thread {
  userId: string;
  messages: Message[];
  unsentMessages: UnsentMessage[];
}

/** Newest first, for an inverted list. */
export function createThreadRows({ userId, messages, unsentMessages }: Thread): ThreadRow[] {
  const sentIds = new Set(messages.map(({ clientMessageId }) => clientMessageId));
  const allMessages = [
    ...messages,
    ...unsentMessages.filter(({ clientMessageId }) => !sentIds.has(clientMessageId)),
  ];
  const isOwnMessage = (message: Message | UnsentMessage): boolean =>
    isUnsent(message) || message.senderId === userId;

  const rows = allMessages.map((message, index): ThreadRow => {
    const { createdAt } = message;
    const previous = allMessages[index - 1];
    const next = allMessages[index + 1];
    const isOwn = isOwnMessage(message);
    const isEndOfRun = !next || isOwnMessage(next) !== isOwn;
    const hasSeparator =
      !previous ||
      !isSameDay(previous.createdAt, createdAt) ||
      Date.parse(createdAt) - Date.parse(previous.createdAt) > SEPARATOR_INTERVAL_MS;
    return { message, isOwn, hasSeparator, isEndOfRun, isLatest: !next };
  });
  return rows.reverse();
}
