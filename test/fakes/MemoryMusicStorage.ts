import { ListenerSet } from '../../services/ListenerSet';
import type { MusicStorage } from '../../services/MusicServices';

/** As in a browser, other tabs learn of an update later. */
export class MemoryMusicStorage implements MusicStorage {
  private readonly values = new Map<string, string>();
  private readonly updatedKeys: string[] = [];
  private readonly externalChanges = new ListenerSet<string>();

  subscribeToExternalChanges = this.externalChanges.subscribe;

  async getString(key: string) {
    return this.values.get(key);
  }

  async updateString(key: string, update: (value?: string) => string) {
    this.values.set(key, update(this.values.get(key)));
    this.updatedKeys.push(key);
  }

  async removeKey(key: string) {
    this.values.delete(key);
  }

  emitExternalChanges() {
    this.updatedKeys.splice(0).forEach(this.externalChanges.emit);
  }
}
