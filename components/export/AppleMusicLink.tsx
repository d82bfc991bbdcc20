import type { ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../IconButton';
import { STREAMING_SERVICE_ICONS } from '../streamingServiceIcons';

interface AppleMusicLinkProps {
  title: string;
  songUrl: string;
}

/** Apple's terms require this link beside each of its previews. */
export function AppleMusicLink({
  title,
  songUrl,
}: AppleMusicLinkProps): ReactElement {
  const { shareService } = useServices();
  return (
    <IconButton
      icon={STREAMING_SERVICE_ICONS.appleMusic}
      color="textSecondary"
      label={`Listen to ${title} on Apple Music`}
      onPress={() => shareService.openUrl(songUrl)}
    />
  );
}
