import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatTempoTarget } from '../domain/format/playlistText';
import { getTempoPlan } from '../domain/playlist/TempoTarget';
import type { PlaylistTarget } from '../model/playlist';
import { useServices } from '../services/ServicesContext';
import { DARK_COLORS } from '../theme/colors';
import { Footnote } from '../theme/text';
import { RADII, SIZES, SPACING } from '../theme/themes';

/** A playlist's tempo. A shaped playlist gets the two-colour tag. */
export function TempoTag({ target }: { target: PlaylistTarget }): ReactElement {
  const { GradientView } = useServices();
  const { accent, highlight } = DARK_COLORS;
  const plan = getTempoPlan(target);
  return (
    <Frame>
      {plan.type === 'shape' && (
        <GradientView
          colors={
            plan.shape.curve === 'fade'
              ? [highlight, accent]
              : [accent, highlight]
          }
        />
      )}
      <TagText $isOnGradient={plan.type === 'shape'} $weight="semiBold">
        {formatTempoTarget(target)}
      </TagText>
    </Frame>
  );
}

const Frame = styled.View`
  align-self: flex-start;
  overflow: hidden;
  border-radius: ${RADII.tag}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const TagText = styled(Footnote)<{ $isOnGradient: boolean }>`
  padding: ${SIZES.border}px ${SPACING.sm}px;
  color: ${({ theme, $isOnGradient }) => ($isOnGradient ? DARK_COLORS.onAccent : theme.colors.textPrimary)};
`;
