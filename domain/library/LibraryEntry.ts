import type { SongName } from '../../model/library';

/** A track of an export. Its title or artist is empty where the export has none. */
export interface LibraryEntry extends SongName {
  /** The other reading of a line that can be "Artist - Title" or "Title - Artist". */
  reversed?: SongName;
}
