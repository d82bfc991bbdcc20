import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { GENRE_IDS } from '../../../model/genre';
import type { Song } from '../../../model/song';
import { refreshArtists } from '../artists/refreshArtists';
import { searchSongs } from '../catalogService';
import { openMediaStore } from '../openMediaStore';
import { runWithDatabase } from '../runWithDatabase';
import { allowSong, correctSong, removeSong } from './correctionService';
import { songCorrectionSchema } from './SongCorrection';

export function createFindCommand(): Command {
  return new Command('find')
    .description('search the songs, and print their ids')
    .argument('<words...>', 'words of the title and the artist')
    .action((words: string[]) =>
      runWithDatabase(async database => {
        const songs = await searchSongs({ database }, words.join(' '), null);
        console.log(songs.map(describeSong).join('\n') || 'No song found.');
      }),
    );
}

export function createCorrectCommand(): Command {
  return new Command('correct')
    .description('set fields of a song; later imports leave them unchanged')
    .argument('<id>', 'the id that `find` prints', parseSongId)
    .option('--title <text>')
    .option('--artist <text>', 'separate several artists with ";"')
    .option('--bpm <number>', 'also marks the tempo as verified')
    .option('--duration-s <seconds>')
    .option('--year <year>')
    .option('--beats-per-bar <count>')
    .option('--genres <ids>', `separated by commas: ${GENRE_IDS.join(', ')}`)
    .option('--explicit <yes|no>')
    .option(
      '--excluded <yes|no>',
      'keep the song out of playlists, but searchable',
    )
    .action(async (songId: string, options: unknown) => {
      const { data: correction, error } =
        songCorrectionSchema.safeParse(options);
      if (error) {
        throw new Error(z.prettifyError(error));
      }
      await runWithDatabase(async database => {
        const song = await correctSong(database, songId, correction);
        await refreshArtists(database);
        console.log(describeSong(song));
      });
    });
}

export function createRemoveCommand(): Command {
  return new Command('remove')
    .description('delete a song and its audio; later imports skip it')
    .argument('<id>', 'the id that `find` prints', parseSongId)
    .action(async (songId: string) => {
      const mediaStore = openMediaStore();
      await runWithDatabase(async database => {
        const song = await removeSong(database, mediaStore, songId);
        await refreshArtists(database);
        console.log(`Removed ${describeSong(song)}`);
      });
    });
}

export function createAllowCommand(): Command {
  return new Command('allow')
    .description('let imports add a removed song again')
    .argument('<id>', 'the id that the song had', parseSongId)
    .action((songId: string) =>
      runWithDatabase(async database => {
        await allowSong(database, songId);
        console.log('The next import that has the song adds it.');
      }),
    );
}

function parseSongId(argument: string): string {
  if (!z.uuid().safeParse(argument).success) {
    throw new InvalidArgumentError(
      'Expected a song id. `find` prints the ids.',
    );
  }
  return argument;
}

function describeSong(song: Omit<Song, 'isPrivate'>): string {
  const rating = song.explicit ? 'explicit' : 'clean';
  const details = [
    `${song.bpm} BPM`,
    song.year ?? 'no year',
    song.isRated ? rating : 'unrated',
    ...song.genres,
  ];
  return `${song.id}  ${song.title} by ${song.artist} (${details.join(', ')})`;
}
