// The counterpart of `createOnce` for items that are appended to an array of an order.
import {
  type IdempotencyFields,
  assertSameInput,
  hashInput,
} from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';

/** Without a key from the request, the generated one matches no earlier item. */
export function createItemFields(
  idempotencyKey: string | undefined,
  input: unknown,
): Required<IdempotencyFields> & { id: string } {
  const id = createId();
  return { id, idempotencyKey: idempotencyKey ?? id, inputHash: hashInput(input) };
}

export function findExistingItem<Item extends IdempotencyFields>(
  items: Item[],
  { idempotencyKey, inputHash }: Required<IdempotencyFields>,
): Item | undefined {
  const existingItem = items.find((item) => item.idempotencyKey === idempotencyKey);
  if (existingItem) assertSameInput(existingItem, inputHash);
  return existingItem;
}
