import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { MODE_ICONS, MODE_LABELS } from '../../../components/modeOptions';
import type { Sport } from '../../../model/activity';
import type { ImportMode } from '../../../stores/activityImportStore';

const IMPORT_MODES: ImportMode[] = ['run', 'ride'];

interface ModeButtonsProps {
  sport: Sport;
  onSelect(mode: ImportMode): void;
}

/** Offers both modes. The mode of `sport`, if it has one, comes first. */
export function ModeButtons({
  sport,
  onSelect,
}: ModeButtonsProps): ReactElement {
  const fileMode = IMPORT_MODES.find(mode => mode === sport);
  return (
    <>
      {fileMode && (
        <Button
          variant="primary"
          icon={MODE_ICONS[fileMode]}
          label={`Open in ${MODE_LABELS[fileMode]}`}
          onPress={() => onSelect(fileMode)}
        />
      )}
      {IMPORT_MODES.filter(mode => mode !== fileMode).map(mode => (
        <Button
          key={mode}
          icon={MODE_ICONS[mode]}
          label={`Use it as a ${mode}`}
          onPress={() => onSelect(mode)}
        />
      ))}
    </>
  );
}
