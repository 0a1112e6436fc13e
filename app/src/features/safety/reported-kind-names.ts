import type { ReportedKind } from '@toile/contract';

export const REPORTED_KIND_NAMES: Record<ReportedKind, string> = {
  post: 'post',
  product: 'piece',
  store: 'store',
  review: 'review',
  message: 'message',
};
