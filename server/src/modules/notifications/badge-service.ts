import type { Badges, Role, RoleBadges } from '@toile/contract';

import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import type { UserDocument } from '../users/user-collection.ts';

async function countRoleBadges(
  context: Context,
  userId: string,
  role: Role,
  orderFilter: { customerId: string } | { storeId: string },
): Promise<RoleBadges> {
  const { messages, orders } = context.database;
  const [unreadMessageCount, unseenOrderCount] = await Promise.all([
    messages.countDocuments(
      { recipientId: userId, recipientRole: role, isUnread: true },
      GROUP_OPTIONS,
    ),
    orders.countDocuments({ ...orderFilter, unseenBy: role }, GROUP_OPTIONS),
  ]);
  return { unreadMessageCount, unseenOrderCount };
}

function countUnseenReplies(context: Context, userId: string): Promise<number> {
  return context.database.tickets.countDocuments(
    { userId, reply: { $nin: [null, ''] }, $expr: { $ne: ['$reply', '$seenReply'] } },
    GROUP_OPTIONS,
  );
}

export async function getBadges(context: Context, { _id, storeId }: UserDocument): Promise<Badges> {
  const [customer, designer, unseenReplyCount] = await Promise.all([
    countRoleBadges(context, _id, 'customer', { customerId: _id }),
    storeId === null
      ? { unreadMessageCount: 0, unseenOrderCount: 0 }
      : countRoleBadges(context, _id, 'designer', { storeId }),
    countUnseenReplies(context, _id),
  ]);
  return { customer: { ...customer, unseenReplyCount }, designer };
}
