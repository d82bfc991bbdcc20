import type { Playlist } from '../../model/playlist';

export interface Deletion {
  id: string;
  /** The edits that the user saw in what they deleted. Only those may disappear. */
  discardedEditIds: string[];
}

/**
 * Records what the simulated user did, independently of the sync code. Each playlist edit appends a
 * track whose title is the edit's id, so a playlist's tracks list its history.
 */
export class EditLedger {
  readonly editIds: string[] = [];
  readonly deletions = new Set<Deletion>();
  readonly lostEditIds = new Set<string>();
  readonly duplicatedEditIds = new Set<string>();
  readonly resurrectedIds = new Set<string>();

  /** Two playlists with the same last edit are one version, stored twice. */
  auditDuplicates(playlists: Playlist[]) {
    const lastEditIds = playlists.flatMap(playlist =>
      listEditIds(playlist).slice(-1),
    );
    lastEditIds
      .filter((id, index) => lastEditIds.indexOf(id) !== index)
      .forEach(id => this.duplicatedEditIds.add(id));
  }

  /** Compares the account's converged data with the recorded actions. A measure's id is also its edit id. */
  auditAccount(playlists: Playlist[], measureIds: string[]) {
    const deletions = [...this.deletions];
    const explainedEditIds = new Set([
      ...playlists.flatMap(listEditIds),
      ...measureIds,
      ...deletions.flatMap(({ discardedEditIds }) => discardedEditIds),
    ]);
    this.editIds
      .filter(id => !explainedEditIds.has(id))
      .forEach(id => this.lostEditIds.add(id));

    const existingIds = new Set([
      ...playlists.map(({ id }) => id),
      ...measureIds,
    ]);
    deletions
      .filter(({ id }) => existingIds.has(id))
      .forEach(({ id }) => this.resurrectedIds.add(id));
  }
}

export function listEditIds({ tracks }: Playlist) {
  return tracks.map(({ title }) => title);
}
