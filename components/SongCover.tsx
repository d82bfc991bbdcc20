import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  const isLibraryLoaded = useAudioResolver(resolver =>
    resolver.isLibraryLoaded(),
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
    return isLibraryLoaded ? (
      <View accessible role="img" aria-label={`${song.title} can't play here`}>
        {cover}
        <Badge>
          <Icon name="music-note-off" color="onScrim" size={SIZES.iconSmall} />
        </Badge>
      </View>
    ) : (
      cover
    );
  }
  return (
    <Touchable
      aria-label={`Find ${song.title} on ${STREAMING_SERVICE_NAMES[service]}`}
      onPress={() => shareService.openUrl(searchUrl)}
    >
      {cover}
      <Badge>
        <Icon name="open-in-new" color="onScrim" size={SIZES.iconSmall} />
      </Badge>
    </Touchable>
  );
}

const Badge = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  padding: ${SIZES.border}px;
  border-radius: ${RADII.control}px 0;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
