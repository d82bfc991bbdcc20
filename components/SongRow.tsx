import type { PropsWithChildren, ReactElement } from 'react';
import styled, { css } from 'styled-components/native';
import { formatClock } from '../domain/format/time';
import { describeSongTempo } from '../domain/format/songTempoText';
import { useApplePreview } from '../stores/export/useApplePreview';
import { useIsSongPlaying } from '../stores/player/useIsSongPlaying';
import type { ColorName } from '../theme/colors';
import { Column, Row } from '../theme/layout';
import {
  Body,
  Caption,
  Footnote,
  LARGE_TEXT_MAX_SCALE,
  Numeral,
} from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { AppleMusicLink } from './export/AppleMusicLink';
import { SongCover, type CoverSong } from './SongCover';
import { Touchable } from './Touchable';

/** With more lines of title and artist, large text would push an expanded row's buttons off the screen. */
const EXPANDED_LINE_COUNT = 3;

/** A third line of a SongRow. */
export interface SongNote {
  text: string;
  color: ColorName;
}

export interface SongRowProps extends PropsWithChildren {
  song: CoverSong & {
    bpm: number;
    verified: boolean;
    durationS: number | null;
  };
  matchedBpm?: number;
  /** The time that the song plays for. Below `song.durationS`, the row marks it as cut. */
  playDurationS?: number | null;
  note?: SongNote;
  onPress?(): void;
  isExpanded?: boolean;
}

/** A song: cover, title, artist, length and tempo, then `children`. With large text, the tempo is below the artist. */
export function SongRow({
  song,
  matchedBpm = song.bpm,
  playDurationS = null,
  note,
  onPress,
  isExpanded,
  children,
}: SongRowProps): ReactElement {
  const { hasLargeText } = useLayoutSize();
  const isPlaying = useIsSongPlaying(song.id);
  const applePreview = useApplePreview(song);
  const coverSong = { ...song, ...applePreview };
  const artist = song.artist || 'Unknown artist';
  const tempo = describeSongTempo({ ...song, matchedBpm });
  const fullTime = song.durationS === null ? null : formatClock(song.durationS);
  const playTime =
    playDurationS === null ? fullTime : formatClock(playDurationS);
  const isCut = playTime !== fullTime;
  const duration = isCut ? `${playTime}\u00A0of\u00A0${fullTime}` : fullTime;
  const label = [
    song.title,
    artist,
    playTime,
    tempo.spokenText,
    note?.text,
    isCut && `cut from ${fullTime}`,
  ]
    .filter(Boolean)
    .join(', ');

  const titleLineCount = hasLargeText ? 2 : 1;
  const tempoValue = <Numeral $size="small">{tempo.value}</Numeral>;
  const content = (
    <>
      <Column $grow>
        <Body
          $weight="medium"
          $color={isPlaying ? 'accent' : 'textPrimary'}
          numberOfLines={isExpanded ? EXPANDED_LINE_COUNT : titleLineCount}
        >
          {song.title}
        </Body>
        <ArtistLine
          artist={artist}
          duration={hasLargeText ? null : duration}
          isWrapped={isExpanded}
        />
        {hasLargeText && (
          <Row $gap="xs" $align="baseline">
            {tempoValue}
            <Unit>{joinDetails(tempo.unit, duration)}</Unit>
          </Row>
        )}
        {note && <Footnote $color={note.color}>{note.text}</Footnote>}
      </Column>
      {!hasLargeText && (
        <Column $align="flex-end">
          {tempoValue}
          <Unit>{tempo.unit}</Unit>
        </Column>
      )}
    </>
  );

  return (
    <Row>
      <SongCover song={coverSong} />
      {onPress ? (
        <PressableContent
          aria-label={label}
          aria-expanded={isExpanded}
          onPress={onPress}
        >
          {content}
        </PressableContent>
      ) : (
        <StaticContent accessible role="group" aria-label={label}>
          {content}
        </StaticContent>
      )}
      {applePreview && (
        <AppleMusicLink title={song.title} songUrl={applePreview.songUrl} />
      )}
      {children}
    </Row>
  );
}

interface ArtistLineProps {
  artist: string;
  duration: string | null;
  isWrapped?: boolean;
}

function ArtistLine({
  artist,
  duration,
  isWrapped,
}: ArtistLineProps): ReactElement {
  if (isWrapped) {
    return (
      <Caption numberOfLines={EXPANDED_LINE_COUNT}>
        {joinDetails(artist, duration)}
      </Caption>
    );
  }
  return (
    <Row>
      <Caption numberOfLines={1}>{artist}</Caption>
      {duration && <Details numberOfLines={1}>{`\u00A0· ${duration}`}</Details>}
    </Row>
  );
}

function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join('\u00A0· ');
}

const Unit = styled(Footnote).attrs({
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})``;

const contentStyle = css`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.sm}px;
  min-height: ${SIZES.coverMedium + SPACING.md}px;
  padding: ${SPACING.sm}px 0 ${SPACING.sm}px ${SPACING.md}px;
`;

const PressableContent = styled(Touchable)`
  ${contentStyle}
`;

const StaticContent = styled.View`
  ${contentStyle}
`;

/** A long artist name is shortened first. */
const Details = styled(Caption)`
  flex-shrink: 0;
  max-width: 65%;
`;
