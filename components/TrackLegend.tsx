import type { ReactElement } from 'react';
import { STREAMING_SERVICE_NAMES } from '../model/streamingService';
import type { Track } from '../model/track';
import { useSearchService } from '../stores/export/useSearchService';
import { useAudioResolver } from '../stores/player/useAudioResolver';
import { Column, Row } from '../theme/layout';
import { Footnote } from '../theme/text';
import { SIZES } from '../theme/themes';
import { Icon, type IconName } from './Icon';

/** Explains the link badge and the "≈" of a list of TrackRows, where they occur. */
export function TrackLegend({
  tracks,
}: {
  tracks: Track[];
}): ReactElement | null {
  const serviceName = STREAMING_SERVICE_NAMES[useSearchService()];
  const hasLinkBadge = useAudioResolver(({ findPreviewSource }) =>
    tracks.some(track => !track.isPrivate && !findPreviewSource(track)),
  );
  const hasUnverifiedTempo = tracks.some(track => !track.verified);
  if (!hasLinkBadge && !hasUnverifiedTempo) {
    return null;
  }
  return (
    <Column $gap="xs">
      {hasLinkBadge && (
        <LegendEntry
          icon="open-in-new"
          text={`Tap a cover to open ${serviceName}.`}
        />
      )}
      {hasUnverifiedTempo && (
        <LegendEntry
          icon="approximately-equal"
          text="Estimated tempo, not verified."
        />
      )}
    </Column>
  );
}

function LegendEntry({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Row $gap="sm">
      <Icon name={icon} color="textSecondary" size={SIZES.iconSmall} />
      <Footnote>{text}</Footnote>
    </Row>
  );
}
