import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import type { ExportPlan } from '../../domain/export/planExport';
import { groupWindowsBySegment } from '../../domain/playlist/segmentWindows';
import type { PublicPlaylist } from '../../model/playlist';
import { Caption } from '../../theme/text';
import { formatAllSongsLabel, MODE_NOUNS } from './exportText';
import { OmittedSongs } from './OmittedSongs';

interface SongChoiceProps {
  playlist: PublicPlaylist;
  plan: ExportPlan;
  includesAllSongs: boolean;
  onChange(includesAllSongs: boolean): void;
}

/** Shows what the next export leaves out, with a switch to include it. */
export function SongChoice({
  playlist,
  plan,
  includesAllSongs,
  onChange,
}: SongChoiceProps): ReactElement {
  const { mode } = playlist;
  const hasSharedSongs = groupWindowsBySegment(playlist).some(
    windows => windows.length > 1,
  );
  return (
    <>
      {hasSharedSongs && (
        <Caption>
          Other apps can't change song for each short section, so one song plays
          through several of them.
        </Caption>
      )}
      <OmittedSongs plan={plan} mode={mode} />
      {(includesAllSongs || plan.omittedTracks.length > 0) && (
        <SwitchRow
          label={formatAllSongsLabel(plan)}
          detail={`The tempo may drift from your ${MODE_NOUNS[mode]}`}
          value={includesAllSongs}
          onChange={onChange}
        />
      )}
    </>
  );
}
