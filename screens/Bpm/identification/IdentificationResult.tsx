import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { SeedChip } from '../../../components/SeedChip';
import { SongRow } from '../../../components/SongRow';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { Song } from '../../../model/song';
import { useStores } from '../../../stores/StoresContext';
import { Card } from '../../../theme/layout';
import { AddToPlaylistButton } from '../../PlaylistDetail/AddToPlaylistButton';
import { BuildButton } from '../BuildButton';
import { OctaveDoubtCard } from '../OctaveDoubtCard';
import { OctavePicker } from '../OctavePicker';
import { TempoDial } from '../TempoDial';

interface IdentificationResultProps {
  song: Song | null;
  measuredBpm: number;
  /** Set when the octave is in doubt. */
  alternateBpm?: number;
}

export function IdentificationResult({
  song,
  measuredBpm,
  alternateBpm,
}: IdentificationResultProps): ReactElement {
  const { startIdentification } = useStores().identification.getState();
  const [factor, setFactor] = useState(1);
  const bpm = measuredBpm * factor;
  useAnnouncement(
    `${song?.title ?? 'Unknown song'}, ${Math.round(measuredBpm)} BPM`,
  );
  return (
    <ScrollPanel
      footer={
        <ButtonRow>
          <Button
            grow
            icon="microphone-outline"
            label="Again"
            accessibilityLabel="Listen again"
            onPress={startIdentification}
          />
          <BuildButton bpm={bpm} />
        </ButtonRow>
      }
    >
      {song ? (
        <Card $padding="md" $gap="sm">
          <SongRow song={song} isExpanded />
          <ButtonRow>
            <SeedChip songId={song.id} />
            <AddToPlaylistButton song={song} />
          </ButtonRow>
        </Card>
      ) : (
        <Notice
          message="Instep doesn't know this song"
          detail="This is the tempo it heard."
        />
      )}
      <TempoDial bpm={bpm} isCompact={alternateBpm !== undefined} />
      {alternateBpm !== undefined && (
        <OctaveDoubtCard
          measuredBpm={measuredBpm}
          alternateBpm={alternateBpm}
          analyzedFile={null}
        />
      )}
      <OctavePicker
        measuredBpm={measuredBpm}
        measuredLabel={song ? 'Original' : 'As heard'}
        factor={factor}
        onChange={setFactor}
      />
    </ScrollPanel>
  );
}
