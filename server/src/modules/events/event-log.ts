import type { EventDocument, EventPayload } from './event-collection.ts';
import type { Database } from '../../persistence/database.ts';
import { createId } from '../../persistence/ids.ts';

/** Returns the event's id. */
export async function publishEvent(database: Database, payload: EventPayload): Promise<string> {
  const { insertedId } = await database.events.insertOne(
    { _id: createId(), ...payload },
    // A crash that loses an event also closes every cursor, and reopening one sends `resync`.
    { writeConcern: { w: 1, journal: false } },
  );
  return insertedId;
}

/**
 * Yields, in batches, what any process publishes from now on. The first batch starts with a marker.
 * Throws if the cursor is lost.
 */
export async function* tailEvents(
  database: Database,
  signal: AbortSignal,
): AsyncGenerator<EventDocument[]> {
  // Ids from different processes are not ordered, so only a marker identifies the present. It also
  // keeps the collection from being empty, which would close a tailable cursor at once.
  const markerId = await publishEvent(database, { kind: 'marker' });
  const cursor = database.events.find({}, { tailable: true, awaitData: true, signal });
  let hasReachedMarker = false;
  for await (const event of cursor) {
    hasReachedMarker ||= event._id === markerId;
    if (hasReachedMarker) yield [event, ...cursor.readBufferedDocuments()];
  }
}
