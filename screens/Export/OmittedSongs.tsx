import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import type { ExportPlan } from '../../domain/export/planExport';
import { formatCount } from '../../domain/format/numbers';
import type { Mode } from '../../model/playlist';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { MODE_NOUNS } from './exportText';

interface OmittedSongsProps {
  plan: ExportPlan;
  mode: Mode;
}

/** Names the songs that `plan` leaves out, and gives the reason. */
export function OmittedSongs({
  plan: { omittedTracks, privateCount },
  mode,
}: OmittedSongsProps): ReactElement {
  return (
    <>
      {omittedTracks.length > 0 && (
        <Column $gap="xs">
          <SectionHeader
            title={`${formatCount(omittedTracks.length, 'song')} left out`}
          />
          <Caption $color="textPrimary">
            {omittedTracks.map(({ title }) => `“${title}”`).join(', ')}
          </Caption>
          <Caption>
            Other apps play whole songs, so this keeps the tempo in step with
            your {MODE_NOUNS[mode]}.
          </Caption>
        </Column>
      )}
      {privateCount > 0 && (
        <Caption>Left out {formatCount(privateCount, 'private song')}.</Caption>
      )}
    </>
  );
}
