import type { Database } from '../../database/Database';
import type { ConnectionRow } from './connectionRepository';
import { findGuestOwnerId, upsertUserOwner } from './ownerRepository';

/**
 * Moves a guest's connections and their jobs to `userId`, and deletes the guest. A working connection
 * of the user is not replaced, because the guest may be an earlier user of the same browser.
 */
export async function transferGuestRows(
  database: Database,
  guestTokenHash: string,
  userId: string,
): Promise<void> {
  const guestOwnerId = await findGuestOwnerId(database, guestTokenHash);
  if (guestOwnerId === null) {
    return;
  }
  await database.transaction().execute(async transaction => {
    // This locks the user's row, so concurrent requests transfer one after the other.
    const userOwnerId = await upsertUserOwner(transaction, userId);
    const connections = await copyConnections(
      transaction,
      guestOwnerId,
      userOwnerId,
    );
    for (const { service } of connections) {
      await transaction
        .updateTable('exportJobs')
        .set({ ownerId: userOwnerId })
        .where('ownerId', '=', guestOwnerId)
        .where('service', '=', service)
        .execute();
    }
    await transaction
      .deleteFrom('exportOwners')
      .where('id', '=', guestOwnerId)
      .execute();
  });
}

/** Returns the copied rows. */
function copyConnections(
  transaction: Database,
  sourceOwnerId: string,
  targetOwnerId: string,
): Promise<ConnectionRow[]> {
  return transaction
    .insertInto('exportConnections')
    .columns(['ownerId', 'service', 'encryptedCredentials'])
    .expression(({ selectFrom, val }) =>
      selectFrom('exportConnections')
        .select([
          val(targetOwnerId).as('ownerId'),
          'service',
          'encryptedCredentials',
        ])
        .where('ownerId', '=', sourceOwnerId),
    )
    .onConflict(conflict =>
      conflict
        .columns(['ownerId', 'service'])
        .doUpdateSet(({ ref }) => ({
          encryptedCredentials: ref('excluded.encryptedCredentials'),
        }))
        .where('exportConnections.encryptedCredentials', 'is', null),
    )
    .returningAll()
    .execute();
}
