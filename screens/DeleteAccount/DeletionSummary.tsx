import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListRow';
import { formatCount } from '../../domain/format/numbers';
import { useUploads } from '../../stores/bpm/uploadQueries';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';
import { Body } from '../../theme/text';
import { SPACING } from '../../theme/themes';

export function DeletionSummary(): ReactElement {
  const playlists = Object.values(
    useStore(useStores().shelf, state => state.playlists),
  );
  const shareLinkCount = playlists.filter(
    ({ shareId }) => shareId !== null,
  ).length;
  // Undefined until the server responds.
  const uploadCount = useUploads().data?.uploads.length;
  return (
    <ListCard>
      <Consequence
        icon="playlist-remove"
        text={`${playlists.length > 0 ? formatCount(playlists.length, 'playlist') : 'Your Shelf'} will be deleted`}
      />
      {shareLinkCount > 0 && (
        <Consequence
          icon="link-off"
          text={`${formatCount(shareLinkCount, 'share link')} will stop working`}
        />
      )}
      {uploadCount !== 0 && (
        <Consequence
          icon="music-note-off"
          text={`${uploadCount ? formatCount(uploadCount, 'upload') : 'Your uploads'} will be deleted`}
        />
      )}
      <Consequence
        icon="heart-outline"
        text="Your likes, blocks and imports will be deleted"
      />
      <Consequence
        icon="golf"
        text="Your swings, rides and workouts will be deleted"
      />
    </ListCard>
  );
}

function Consequence({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Line $gap="md">
      <Icon name={icon} color="error" />
      <Body>{text}</Body>
    </Line>
  );
}

const Line = styled(Row)`
  padding: ${SPACING.md}px 0;
`;
