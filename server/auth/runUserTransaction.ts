import { SIGN_IN_REQUIRED_MESSAGE } from '../../model/auth';
import { ApiError } from '../../model/errors';
import type { Database } from '../database/Database';
import { lockUser } from './userRepository';

/**
 * Runs `write` in a transaction that the user's other writes, and the deletion of the account, wait
 * for. Changes therefore commit in the order of their numbers, and a sync cursor never skips one.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    if (!(await lockUser(transaction, userId))) {
      throw new ApiError('unauthorized', SIGN_IN_REQUIRED_MESSAGE);
    }
    return write(transaction);
  });
}
