import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import type { ExportPlan } from '../../domain/export/planExport';
import type { PublicPlaylist } from '../../model/playlist';
import { formatAllSongsLabel, WORKOUT_NAMES } from './exportText';
import { OmittedSongs } from './OmittedSongs';

interface SongChoiceProps {
  playlist: PublicPlaylist;
  plan: ExportPlan;
  includesAllSongs: boolean;
  onChange(includesAllSongs: boolean): void;
}

/** Shows what the next export leaves out, with a switch to include it. */
export function SongChoice({
  playlist: { mode },
  plan,
  includesAllSongs,
  onChange,
}: SongChoiceProps): ReactElement {
  return (
    <>
      <OmittedSongs plan={plan} mode={mode} />
      {(includesAllSongs || plan.omittedTracks.length > 0) && (
        <SwitchRow
          label={formatAllSongsLabel(plan)}
          detail={`The tempo may drift from your ${WORKOUT_NAMES[mode]}`}
          value={includesAllSongs}
          onChange={onChange}
        />
      )}
    </>
  );
}
