// The counterpart of `createOnce` for items that are appended to an array of an order.
import { hash } from 'node:crypto';

import { ApiError } from '../../api-error.ts';
import type { IdempotencyFields } from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';

/** Without a key from the request, the generated one matches no earlier item. */
export function createItemFields(
  idempotencyKey: string | undefined,
  input: unknown,
): Required<IdempotencyFields> & { id: string } {
  const id = createId();
  const inputHash = hash('sha256', JSON.stringify(input));
  return { id, idempotencyKey: idempotencyKey ?? id, inputHash };
}

export function findExistingItem<Item extends IdempotencyFields>(
  items: Item[],
  { idempotencyKey, inputHash }: Required<IdempotencyFields>,
): Item | undefined {
  const existingItem = items.find((item) => item.idempotencyKey === idempotencyKey);
  if (existingItem && existingItem.inputHash !== inputHash) {
    const message = `Idempotency-Key ${idempotencyKey} was used with different input`;
    throw new ApiError('idempotency_key_reused', message);
  }
  return existingItem;
}
