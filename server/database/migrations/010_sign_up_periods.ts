import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sign_up_periods (
      epoch text PRIMARY KEY,
      first_sign_up_at timestamptz(3) NOT NULL DEFAULT now(),
      last_sign_up_at timestamptz(3) NOT NULL DEFAULT now()
    );
    INSERT INTO sign_up_periods
    SELECT 'initial', '-infinity', max(created_at) FROM users HAVING count(*) > 0;
  `.execute(database);
}
