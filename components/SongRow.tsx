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

/** A song: cover, title, artist, length and tempo, then `children`. */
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
  const fullTime = song.durationS !== null && formatClock(song.durationS);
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

  const isTextWrapped = isExpanded || hasLargeText;
  const content = (
    <>
      <Column $grow>
        <Body
          $weight="medium"
          $color={isPlaying ? 'accent' : 'textPrimary'}
          numberOfLines={isTextWrapped ? undefined : 1}
        >
          {song.title}
        </Body>
        {isTextWrapped ? (
          <Caption>
            {[artist, duration].filter(Boolean).join('\u00A0· ')}
          </Caption>
        ) : (
          <Row>
            <Caption numberOfLines={1}>{artist}</Caption>
            {duration && (
              <Details numberOfLines={1}>{`\u00A0· ${duration}`}</Details>
            )}
          </Row>
        )}
        {note && <Footnote $color={note.color}>{note.text}</Footnote>}
      </Column>
      <Column $align="flex-end">
        <Numeral $size="small">{tempo.value}</Numeral>
        <Footnote maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {tempo.unit}
        </Footnote>
      </Column>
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

const contentStyle = css`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.sm}px;
  min-height: ${SIZES.coverMedium + SPACING.md}px;
  padding: ${SPACING.xs}px 0 ${SPACING.xs}px ${SPACING.md}px;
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
