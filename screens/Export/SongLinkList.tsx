import { useState, type ReactElement } from 'react';
import { CoverArt } from '../../components/CoverArt';
import { Icon } from '../../components/Icon';
import { DividedList, ListRowFrame } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { getSongSearchUrl } from '../../domain/export/getSongSearchUrl';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../model/streamingService';
import type { Track } from '../../model/track';
import { useServices } from '../../services/ServicesContext';
import { Column } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { SIZES } from '../../theme/themes';

/** A sheet's content is not virtualised, and a playlist can have a thousand tracks. */
const PAGE_SIZE = 30;

interface SongLinkListProps {
  tracks: Track[];
  service: StreamingService;
}

/** Each row opens a search for its song on `service`. */
export function SongLinkList({
  tracks,
  service,
}: SongLinkListProps): ReactElement {
  const { shareService } = useServices();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function openSearch(track: Track): void {
    const url = getSongSearchUrl(service, track);
    if (url !== null) {
      shareService.openUrl(url);
    }
  }

  return (
    <DividedList>
      {tracks.slice(0, rowCount).map(track => (
        <ListRowFrame
          key={track.position}
          role="link"
          aria-label={`Find ${track.title} by ${track.artist} on ${STREAMING_SERVICE_NAMES[service]}`}
          onPress={() => openSearch(track)}
        >
          <CoverArt
            songId={track.songId}
            artUrl={track.artUrl}
            size={SIZES.coverSmall}
          />
          <Column $grow>
            <Body $weight="medium" numberOfLines={1}>
              {track.title}
            </Body>
            <Caption numberOfLines={1}>{track.artist}</Caption>
          </Column>
          <Icon name="magnify" color="accent" />
        </ListRowFrame>
      ))}
      {rowCount < tracks.length && (
        <TextButton
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </DividedList>
  );
}
