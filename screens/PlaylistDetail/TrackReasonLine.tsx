import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import type { TrackReason } from '../../model/track';
import { Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { SIZES } from '../../theme/themes';

const REASON_STYLES: Record<
  TrackReason['type'],
  { icon: IconName; text: string }
> = {
  addedByUser: { icon: 'playlist-plus', text: 'You added this song' },
  likedSong: { icon: 'heart-outline', text: 'From your liked songs' },
  favouredArtist: { icon: 'account-music-outline', text: 'Because you favour' },
  likedArtist: { icon: 'account-music-outline', text: 'Because you like' },
  similarArtist: { icon: 'account-music-outline', text: 'Because you like' },
  seedSong: { icon: 'waveform', text: 'Sounds like' },
};

export function TrackReasonLine({
  reason,
}: {
  reason: TrackReason;
}): ReactElement {
  const { icon, text } = REASON_STYLES[reason.type];
  return (
    <Row $gap="sm">
      <Icon name={icon} color="descent" size={SIZES.iconSmall} />
      <Caption $grow>
        {text}
        {reason.name !== null && (
          <Caption
            $color="textPrimary"
            $weight="medium"
          >{` ${reason.name}`}</Caption>
        )}
      </Caption>
    </Row>
  );
}
