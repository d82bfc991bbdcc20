import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRowFrame } from '../../components/ListRow';
import { ItemCover } from '../../components/player/ItemCover';
import { getSegmentStyle } from '../../components/segmentStyles';
import { formatClock } from '../../domain/format/time';
import { getItemBpm, type QueueItem } from '../../domain/playback/createQueue';
import { describeItem } from '../../domain/playback/describeItem';
import { findSegment } from '../../domain/playlist/TempoTarget';
import type { PublicPlaylist } from '../../model/playlist';
import { Column } from '../../theme/layout';
import {
  Body,
  Caption,
  Footnote,
  LARGE_TEXT_MAX_SCALE,
  Numeral,
} from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';

interface QueueRowProps {
  playlist: PublicPlaylist;
  item: QueueItem;
  isCurrent: boolean;
  onPress(): void;
}

export function QueueRow({
  playlist,
  item,
  isCurrent,
  onPress,
}: QueueRowProps): ReactElement {
  const { hasLargeText } = useLayoutSize();
  const { title, artist } = describeItem(item, playlist);
  const segment = findSegment(playlist, item.segmentRef);
  const segmentStyle = segment && getSegmentStyle(segment);
  const length =
    item.source?.isPreview && !item.hasFixedDuration
      ? 'Preview'
      : formatClock(item.durationS);
  const tempo = `${item.track?.verified === false ? '≈' : ''}${Math.round(getItemBpm(item))}`;
  const label = [
    isCurrent && 'Now playing',
    title,
    artist,
    length,
    `${tempo} BPM`,
    segmentStyle?.label,
  ];
  return (
    <ListRowFrame
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {!hasLargeText && <ItemCover item={item} size={SIZES.coverSmall} />}
      <Column $grow>
        <Body
          $weight="medium"
          $color={isCurrent ? 'accent' : 'textPrimary'}
          numberOfLines={hasLargeText ? 2 : 1}
        >
          {title}
        </Body>
        <Caption numberOfLines={1}>{`${artist} · ${length}`}</Caption>
      </Column>
      {isCurrent && <Icon name="volume-high" color="accent" />}
      <Column $align="flex-end">
        <Numeral $size="small">{tempo}</Numeral>
        <Footnote
          $color={segmentStyle?.color}
          maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        >
          {segmentStyle?.label ?? 'BPM'}
        </Footnote>
      </Column>
    </ListRowFrame>
  );
}
