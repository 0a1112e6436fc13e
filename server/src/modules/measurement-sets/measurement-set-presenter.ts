import type { MeasurementSet } from '@toile/contract';

import type { MeasurementSetDocument } from './measurement-set-collection.ts';

export function presentMeasurementSet(set: MeasurementSetDocument): MeasurementSet {
  return {
    ...set,
    id: set._id,
    ownerUserId: set.clientId === null ? set.authorId : null,
    updatedAt: set.updatedAt.toISOString(),
  };
}
