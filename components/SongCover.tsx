import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getSongSearchUrl } from '../domain/export/getSongSearchUrl';
import type { Song, SongMedia } from '../model/song';
import { STREAMING_SERVICE_NAMES } from '../model/streamingService';
import { useServices } from '../services/ServicesContext';
import { useSearchService } from '../stores/export/useSearchService';
import { useAudioResolver } from '../stores/player/useAudioResolver';
import { RADII, SIZES } from '../theme/themes';
import { CoverArt } from './CoverArt';
import { Icon } from './Icon';
import { PreviewButton } from './player/PreviewButton';
import { Touchable } from './Touchable';

export type CoverSong = SongMedia &
  Pick<Song, 'id' | 'title' | 'artist' | 'durationS' | 'isPrivate'>;

/** A cover that plays the song's preview or, without one, opens it in the default streaming service. */
export function SongCover({ song }: { song: CoverSong }): ReactElement {
  const { shareService } = useServices();
  const service = useSearchService();
  const source = useAudioResolver(({ findPreviewSource }) =>
    findPreviewSource({ ...song, songId: song.id }),
  );
  const cover = (
    <CoverArt songId={song.id} artUrl={song.artUrl} size={SIZES.coverMedium} />
  );
  if (source) {
    return (
      <PreviewButton songId={song.id} title={song.title} source={source}>
        {cover}
      </PreviewButton>
    );
  }
  const searchUrl = getSongSearchUrl(service, song);
  if (searchUrl === null) {
    return cover;
  }
  return (
    <Touchable
      aria-label={`Find ${song.title} on ${STREAMING_SERVICE_NAMES[service]}`}
      onPress={() => shareService.openUrl(searchUrl)}
    >
      {cover}
      <LinkBadge>
        <Icon name="open-in-new" color="onScrim" size={SIZES.iconSmall} />
      </LinkBadge>
    </Touchable>
  );
}

const LinkBadge = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  padding: ${SIZES.border}px;
  border-radius: ${RADII.control}px 0;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
