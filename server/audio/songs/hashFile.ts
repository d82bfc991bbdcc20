import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

/** Returns the hexadecimal SHA-256 of a file. */
export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}
