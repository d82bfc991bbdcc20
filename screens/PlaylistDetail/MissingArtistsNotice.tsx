import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format/numbers';
import { formatTempoTarget } from '../../domain/format/playlistText';
import { findPlacement } from '../../domain/playlist/addSongs';
import { getArtistVerdict } from '../../domain/taste/UserTaste';
import type { Playlist } from '../../model/playlist';
import type { Artist, Song } from '../../model/song';
import { useSongs } from '../../stores/catalogQueries';
import { useStores } from '../../stores/StoresContext';

const MAX_NAMED_ARTIST_COUNT = 3;

interface MissingArtistsNoticeProps {
  playlist: Playlist;
  onAdd(songs: Song[]): void;
}

/** Names the favoured artists that have no track, and offers their near misses. */
export function MissingArtistsNotice({
  playlist,
  onAdd,
}: MissingArtistsNoticeProps): ReactElement | null {
  const taste = useStore(useStores().taste);
  const artists = playlist.missingArtists.filter(
    ({ id }) =>
      getArtistVerdict(taste, id) !== 'blocked' &&
      !playlist.tracks.some(({ artistIds }) => artistIds.includes(id)),
  );
  const nearMissIds = new Set(
    artists.flatMap(({ nearMissSongIds }) => nearMissSongIds),
  );
  const songIds = [...nearMissIds].filter(
    songId => !playlist.removedSongIds.includes(songId),
  );
  const { data = [] } = useSongs(songIds);
  // `data` holds the result of the previous ids while the next one loads.
  const songs = data.filter(({ id }) => songIds.includes(id));
  if (artists.length === 0) {
    return null;
  }

  const distancesBpm = songs.map(song =>
    Math.abs(findPlacement(playlist, song).offsetBpm),
  );
  // A ballad or a recent song can be left out although it fits.
  const hasNoFittingSong =
    songs.length === nearMissIds.size &&
    distancesBpm.every(distance => distance > playlist.tuning.toleranceBpm);
  const message = hasNoFittingSong
    ? `No song by ${formatArtists(artists)} fits ${formatTempoTarget(playlist)}`
    : `No song by ${formatArtists(artists)} was picked`;
  if (songs.length === 0) {
    return <Notice message={`${message}.`} />;
  }
  const distanceBpm = Math.ceil(Math.max(1, ...distancesBpm));
  const isSingle = songs.length === 1;
  return (
    <Notice
      tone="warning"
      message={`${message}, but ${isSingle ? 'one is' : `${songs.length} are`} within ${distanceBpm} BPM.`}
      action={{
        label: isSingle ? 'Add it' : 'Add them',
        onPress: () => onAdd(songs),
      }}
    />
  );
}

function formatArtists(artists: Artist[]): string {
  return artists.length > MAX_NAMED_ARTIST_COUNT
    ? `${artists[0].name} or ${formatCount(artists.length - 1, 'other favoured artist')}`
    : artists.map(({ name }) => name).join(' or ');
}
