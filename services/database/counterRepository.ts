import { eq, sql } from 'drizzle-orm';
import type { DocumentType } from '@/domain/document/documentTypes';
import { formatReference } from '@/domain/document/reference';
import type { Orm, Transaction } from './database';
import { documents } from './schema/documents';
import { counters } from './schema/metadata';

// The counter of a document type's sequence numbers is named after the type.

export function getRevisionCounterName(originalId: string): string {
  return `revision:${originalId}`;
}

export function listCounters(orm: Orm): Promise<{ name: string; value: number }[]> {
  return orm.select().from(counters);
}

export async function readCounter(orm: Orm, name: string): Promise<number> {
  const [row] = await orm.select().from(counters).where(eq(counters.name, name));
  return row?.value ?? 0;
}

/** Sets the counter `name` to `value` unless it is already higher. */
export async function raiseCounter(
  { orm, changedTopics }: Transaction,
  name: string,
  value: number,
): Promise<void> {
  await orm
    .insert(counters)
    .values({ name, value })
    .onConflictDoUpdate({
      target: counters.name,
      set: { value: sql`max(${counters.value}, ${value})` },
    });
  changedTopics.add('counter');
}

/** Returns the first number above the counter that no document, from any device, already has. */
export async function readNextSequenceNumber(orm: Orm, type: DocumentType): Promise<number> {
  const isInUse = async (sequenceNumber: number): Promise<boolean> => {
    const reference = formatReference({ type, sequenceNumber, revision: 0 });
    const rows = await orm
      .select({ id: documents.id })
      .from(documents)
      .where(eq(documents.reference, reference));
    return rows.length > 0;
  };
  let sequenceNumber = (await readCounter(orm, type)) + 1;
  while (await isInUse(sequenceNumber)) sequenceNumber += 1;
  return sequenceNumber;
}

export async function allocateSequenceNumber(
  transaction: Transaction,
  type: DocumentType,
): Promise<number> {
  const sequenceNumber = await readNextSequenceNumber(transaction.orm, type);
  await raiseCounter(transaction, type, sequenceNumber);
  return sequenceNumber;
}
