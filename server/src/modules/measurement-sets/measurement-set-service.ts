import {
  type CreateMeasurementSetBody,
  LIMITS,
  type MeasurementSet,
  type Page,
  type UpdateMeasurementSetBody,
  convertMeasurements,
  measurementsInputSchema,
} from '@toile/contract';

import type { MeasurementSetDocument } from './measurement-set-collection.ts';
import { presentMeasurementSet } from './measurement-set-presenter.ts';
import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { parseInput } from '../../http/validation.ts';
import { assertBelowLimit } from '../../persistence/document-limit.ts';
import { createOnce } from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';
import { findPage } from '../../persistence/pagination.ts';
import { requireOwnClient } from '../clients/client-lookup.ts';
import type { UserDocument } from '../users/user-collection.ts';

type SetOwner = Pick<MeasurementSetDocument, 'authorId' | 'clientId'>;

async function resolveSetOwner(
  context: Context,
  user: UserDocument,
  clientId: string | undefined,
): Promise<SetOwner> {
  if (clientId !== undefined) await requireOwnClient(context, user, clientId);
  return { authorId: user._id, clientId: clientId ?? null };
}

async function requireAuthoredSet(
  context: Context,
  user: UserDocument,
  setId: string,
): Promise<MeasurementSetDocument> {
  const set = await context.database.measurementSets.findOne({ _id: setId, authorId: user._id });
  if (!set) throw createNotFoundError('Measurement set', setId);
  return set;
}

export async function getMeasurementSet(
  context: Context,
  user: UserDocument,
  setId: string,
): Promise<MeasurementSet> {
  return presentMeasurementSet(await requireAuthoredSet(context, user, setId));
}

export async function listMeasurementSets(
  context: Context,
  user: UserDocument,
  { clientId, cursor }: { clientId?: string; cursor?: string },
): Promise<Page<MeasurementSet>> {
  const owner = await resolveSetOwner(context, user, clientId);
  const { items, nextCursor } = await findPage(context.database.measurementSets, owner, { cursor });
  return { items: items.map(presentMeasurementSet), nextCursor };
}

export async function createMeasurementSet(
  context: Context,
  user: UserDocument,
  input: CreateMeasurementSetBody,
  idempotencyKey?: string,
): Promise<MeasurementSet> {
  const { measurementSets } = context.database;
  const owner = await resolveSetOwner(context, user, input.clientId);

  const request = { userId: user._id, idempotencyKey, input };
  const set = await createOnce(measurementSets, request, async (idempotencyFields) => {
    await assertBelowLimit(measurementSets, owner, LIMITS.measurementSetCount);
    const createdAt = context.clock.getTime();
    const document: MeasurementSetDocument = {
      _id: createId(),
      ...input,
      ...owner,
      createdAt,
      updatedAt: createdAt,
      ...idempotencyFields,
    };
    await measurementSets.insertOne(document);
    return document;
  });
  return presentMeasurementSet(set);
}

export async function updateMeasurementSet(
  context: Context,
  user: UserDocument,
  setId: string,
  { label, ...changes }: UpdateMeasurementSetBody,
): Promise<MeasurementSet> {
  const set = await requireAuthoredSet(context, user, setId);
  const mergedMeasurements = { ...convertMeasurements(set, changes.unit ?? set.unit), ...changes };
  // The unit and all values are written together, so concurrent updates cannot mix units.
  const measurements = parseInput(measurementsInputSchema, mergedMeasurements, 'body');

  await context.database.measurementSets.updateOne(
    { _id: setId },
    { $set: { label, ...measurements, updatedAt: context.clock.getTime() } },
  );
  return getMeasurementSet(context, user, setId);
}

export async function deleteMeasurementSet(
  context: Context,
  user: UserDocument,
  setId: string,
): Promise<void> {
  await requireAuthoredSet(context, user, setId);
  await context.database.measurementSets.deleteOne({ _id: setId });
}

export async function deleteClientMeasurementSets(
  context: Context,
  authorId: string,
  clientId: string,
): Promise<void> {
  await context.database.measurementSets.deleteMany({ authorId, clientId });
}
