import type { Database } from '../../database/Database';
import type { ExportTables } from '../ExportTables';

export type ConnectionRow = ExportTables['exportConnections'];
export type ConnectionKey = Pick<ConnectionRow, 'ownerId' | 'service'>;

export function findConnections(
  database: Database,
  ownerId: string,
): Promise<ConnectionRow[]> {
  return database
    .selectFrom('exportConnections')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .execute();
}

/** Waits for a token refresh that is in progress. In a transaction, the row stays locked. */
export function lockConnection(
  database: Database,
  { ownerId, service }: ConnectionKey,
): Promise<ConnectionRow | undefined> {
  return database
    .selectFrom('exportConnections')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('service', '=', service)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function upsertConnection(
  database: Database,
  row: ConnectionRow,
): Promise<void> {
  await database
    .insertInto('exportConnections')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['ownerId', 'service']).doUpdateSet(row),
    )
    .execute();
}

/** Also deletes the connection's jobs. */
export function deleteConnection(
  database: Database,
  { ownerId, service }: ConnectionKey,
): Promise<ConnectionRow | undefined> {
  return database
    .deleteFrom('exportConnections')
    .where('ownerId', '=', ownerId)
    .where('service', '=', service)
    .returningAll()
    .executeTakeFirst();
}
