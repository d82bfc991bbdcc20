import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import type { TrackScores } from '../../model/track';
import type { ColorName } from '../../theme/colors';
import { Column, Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { useScaledWidth } from '../../theme/useScaledWidth';

const SCORE_STYLES: {
  name: keyof TrackScores;
  label: string;
  icon: IconName;
  color: ColorName;
}[] = [
  { name: 'tempoFit', label: 'Tempo fit', icon: 'metronome', color: 'accent' },
  {
    name: 'seedSimilarity',
    label: 'Sounds like',
    icon: 'waveform',
    color: 'descent',
  },
  {
    name: 'energy',
    label: 'Energy',
    icon: 'lightning-bolt',
    color: 'highlight',
  },
  { name: 'popularity', label: 'Popularity', icon: 'fire', color: 'success' },
];

/** Why a track was chosen. */
export function TrackScoreBars({
  scores,
}: {
  scores: TrackScores;
}): ReactElement {
  const minWidth = useScaledWidth(SIZES.fieldMinWidth);
  return (
    <Column $gap="sm">
      {SCORE_STYLES.map(({ name, label, icon, color }) => {
        const score = scores[name];
        return (
          score !== null && (
            <Row key={name} $gap="sm">
              <Icon name={icon} color={color} size={SIZES.iconSmall} />
              <Caption aria-hidden style={{ minWidth }}>
                {label}
              </Caption>
              <Column $grow>
                <ProgressBar
                  label={label}
                  fraction={score}
                  color={color}
                  height={SPACING.md}
                />
              </Column>
            </Row>
          )
        );
      })}
    </Column>
  );
}
