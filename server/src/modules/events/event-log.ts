import type { EventDocument } from './event-collection.ts';
import type { Database } from '../../persistence/database.ts';
import { createId } from '../../persistence/ids.ts';

export async function publishEvents(database: Database, documents: EventDocument[]): Promise<void> {
  // A crash that loses an event also closes every cursor, and reopening one sends `resync`.
  await database.events.insertMany(documents, { writeConcern: { w: 1, journal: false } });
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
  const markerId = createId();
  await publishEvents(database, [{ _id: markerId, kind: 'marker' }]);
  const cursor = database.events.find({}, { tailable: true, awaitData: true, signal });
  let hasReachedMarker = false;
  for await (const event of cursor) {
    hasReachedMarker ||= event._id === markerId;
    if (hasReachedMarker) yield [event, ...cursor.readBufferedDocuments()];
  }
}
