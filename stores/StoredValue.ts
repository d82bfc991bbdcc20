import { z } from 'zod';
import type { KeyValueStore } from '../services/KeyValueStore';

/** The format of every stored value. A new version needs a migration from each earlier one. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  value: z.unknown(),
});

/** One versioned JSON value in a KeyValueStore, validated on read. */
export class StoredValue<Value> {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Returns null for a missing or invalid value. An invalid value stays in the storage. */
  readValue(): Value | null {
    const text = this.keyValueStore.getString(this.key);
    if (text === undefined) {
      return null;
    }
    try {
      return this.schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
    } catch {
      return null;
    }
  }

  writeValue(value: Value): void {
    this.keyValueStore.setString(
      this.key,
      JSON.stringify({ version: STORAGE_VERSION, value }),
    );
  }

  /** For a value that the app also holds in memory and need not persist: a full storage is ignored. */
  writeValueIfPossible(value: Value): void {
    try {
      this.writeValue(value);
    } catch {
      this.removeValue();
    }
  }

  removeValue(): void {
    this.keyValueStore.removeKey(this.key);
  }

  /**
   * Reports the value after another browser tab writes or removes it. A store that derives its writes
   * from a copy in memory must subscribe, or it overwrites that tab's changes.
   */
  subscribeToExternalChanges(listener: (value: Value | null) => void): void {
    this.keyValueStore.subscribeToExternalChanges?.(key => {
      if (key === this.key) {
        listener(this.readValue());
      }
    });
  }
}
