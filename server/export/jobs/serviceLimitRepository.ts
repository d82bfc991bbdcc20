import { sql } from 'kysely';
import type { StreamingService } from '../../../model/streamingService';
import type { Database } from '../../database/Database';
import { getExpiryTime } from '../../database/timestamps';
import type { ExportTables } from '../ExportTables';

export async function pauseService(
  database: Database,
  service: StreamingService,
  durationS: number,
): Promise<void> {
  await database
    .insertInto('exportPauses')
    .values({ service, expiresAt: getExpiryTime(durationS) })
    .onConflict(conflict =>
      conflict.column('service').doUpdateSet({
        expiresAt: sql`greatest(export_pauses.expires_at, excluded.expires_at)`,
      }),
    )
    .execute();
}

/**
 * Returns false when `reservation` does not fit in the rest of its day's quota. The first reservation
 * of a day always succeeds, so that an export larger than `unitLimit` advances each day.
 */
export async function reserveQuota(
  database: Database,
  reservation: ExportTables['exportQuotas'],
  unitLimit: number,
): Promise<boolean> {
  const isNewDay = sql`export_quotas.day <> excluded.day`;
  const totalUnitCount = sql`export_quotas.unit_count + excluded.unit_count`;
  const row = await database
    .insertInto('exportQuotas')
    .values(reservation)
    .onConflict(conflict =>
      conflict
        .column('service')
        .doUpdateSet({
          day: reservation.day,
          unitCount: sql`CASE WHEN ${isNewDay} THEN excluded.unit_count ELSE ${totalUnitCount} END`,
        })
        .where(sql<boolean>`${isNewDay} OR ${totalUnitCount} <= ${unitLimit}`),
    )
    .returning('service')
    .executeTakeFirst();
  return row !== undefined;
}
