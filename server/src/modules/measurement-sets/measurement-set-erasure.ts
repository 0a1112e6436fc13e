import type { Context } from '../../context.ts';

/** Deletes the user's own sets and those that the user took of clients. */
export async function eraseMeasurementSets(context: Context, authorId: string): Promise<void> {
  await context.database.measurementSets.deleteMany({ authorId });
}
