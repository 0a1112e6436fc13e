import { idSchema, mediaUrlSchema } from '@toile/contract';
import type { z } from 'zod';

import {
  liftSuspension,
  removeImage,
  removePost,
  removeProduct,
  removeReview,
  suspendAccount,
} from './moderation-service.ts';
import type { Context } from '../../context.ts';
import { refundOrder } from '../orders/order-status-service.ts';
import { closeOpenProblemReport } from '../orders/problem-report-service.ts';
import { rejectWithdrawal } from '../withdrawals/payout-service.ts';

interface SupportCommand {
  argumentName: string;
  argumentSchema?: z.ZodString;
  description: string;
  /** Resolves to the line to print. */
  execute(context: Context, argument: string): Promise<string>;
}

const SUPPORT_COMMANDS: Record<string, SupportCommand> = {
  'refund-order': {
    argumentName: 'order-id',
    description: 'Cancel an order in any status and refund it in full',
    async execute(context, orderId) {
      const { refund } = await refundOrder(context, orderId);
      return refund?.status === 'refunded'
        ? `Order ${orderId} is cancelled and refunded`
        : `Order ${orderId} is cancelled. Its refund is pending, and the server retries it`;
    },
  },
  'close-report': {
    argumentName: 'order-id',
    description: "Close an order's open problem report",
    async execute(context, orderId) {
      const report = await closeOpenProblemReport(context, orderId);
      return `Problem report ${report.id} of order ${orderId} is closed`;
    },
  },
  'reject-withdrawal': {
    argumentName: 'withdrawal-id',
    description: 'Reject a withdrawal that is still requested',
    async execute(context, withdrawalId) {
      await rejectWithdrawal(context, withdrawalId);
      return `Withdrawal ${withdrawalId} is rejected`;
    },
  },
  'remove-post': {
    argumentName: 'post-id',
    description: 'Delete a post',
    async execute(context, postId) {
      await removePost(context, postId);
      return `Post ${postId} is removed`;
    },
  },
  'remove-product': {
    argumentName: 'product-id',
    description: 'Remove a product from every list and post',
    async execute(context, productId) {
      await removeProduct(context, productId);
      return `Product ${productId} is removed`;
    },
  },
  'remove-review': {
    argumentName: 'review-id',
    description: 'Delete a review',
    async execute(context, reviewId) {
      await removeReview(context, reviewId);
      return `Review ${reviewId} is removed`;
    },
  },
  'remove-image': {
    argumentName: 'image-url',
    argumentSchema: mediaUrlSchema,
    description: "Delete an uploaded image's files",
    async execute(context, url) {
      await removeImage(context, url);
      return `Image ${url} is removed`;
    },
  },
  'suspend-account': {
    argumentName: 'user-id',
    description: 'Refuse sign-in, hide the store and hold its withdrawal',
    async execute(context, userId) {
      await suspendAccount(context, userId);
      return `User ${userId} is suspended`;
    },
  },
  'lift-suspension': {
    argumentName: 'user-id',
    description: 'Undo suspend-account',
    async execute(context, userId) {
      await liftSuspension(context, userId);
      return `User ${userId} is not suspended`;
    },
  },
};

const SYNOPSIS_WIDTH = 36;

export const SUPPORT_USAGE = [
  'Usage: npm run support -- <command> <argument>',
  '',
  ...Object.entries(SUPPORT_COMMANDS).map(
    ([name, { argumentName, description }]) =>
      `  ${`${name} <${argumentName}>`.padEnd(SYNOPSIS_WIDTH)}${description}`,
  ),
].join('\n');

/** Validates the command line and returns the function that executes it. */
export function parseSupportCommand(commandLine: string[]): (context: Context) => Promise<string> {
  const [name = '', argument, ...extraArguments] = commandLine;
  const command = new Map(Object.entries(SUPPORT_COMMANDS)).get(name);
  if (!command) throw new Error(`Unknown command "${name}"\n\n${SUPPORT_USAGE}`);

  const { argumentName, argumentSchema = idSchema } = command;
  if (argument === undefined || extraArguments.length > 0) {
    throw new Error(`${name} takes one argument, <${argumentName}>`);
  }
  const issue = argumentSchema.safeParse(argument).error?.issues[0];
  if (issue) throw new Error(`<${argumentName}> "${argument}": ${issue.message}`);
  return (context) => command.execute(context, argument);
}
