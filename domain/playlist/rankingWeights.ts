/** Each weight multiplies a term from 0 to 1. Measure a change with the generate-taste benchmark. */
export const WEIGHTS = {
  // The listener
  artistFit: 32,
  /** At a taste of 100 %. */
  seedSimilarity: 8,
  likedSong: 16,
  /** For an artist of the playlist's styles, and for the user's own songs. */
  chartArtist: 3,
  chartRank: 1.5,
  /** Added to `chartRank` at the popular end of the slider, and subtracted at the obscure end. */
  chartRankSlider: 7,
  /** For a song whose strongest genre is a selected one. */
  mainGenre: 2,
  popularity: 5,
  /** Added to `popularity` at either end of the slider. */
  popularitySlider: 9,

  // The song
  energy: 7,
  /** With the energy that it lacks, this outweighs a similar or favoured artist. */
  ballad: -32,
  tripleMetre: -32,
  /** Outweighs a boundary fit, which would select intros and skits for short segments. */
  novelty: -70,
  alternateVersion: -3,
  beatClarity: 1.5,
  verified: 1,
  privateSong: 1,
  playable: 0.2,
  /** Varies the result between random seeds. */
  jitter: 3.5,

  // The slot
  tempoFit: 2.5,
  /** Outweighs `energy`, so that an easy section gets calmer songs. */
  effortFit: 30,
  directTempo: 0.8,
  boundaryFit: 2,
  /** An exported ride plays whole songs, so each must end near its segment's boundary. */
  segmentBoundaryFit: 40,

  // The other tracks
  transition: 6,
  styleTurn: 14,
  artistVariety: 14,
  /** For a song without a selected genre, which only a favoured artist's song can be. */
  outsideGenres: -8,
  /** For an artist outside the selected genres' charts, who often has the genre by mistake. */
  outsideGenreCharts: -13,
  /** Replaces the three terms above for a favoured artist below its target fraction. */
  favouredArtist: 26,
};
