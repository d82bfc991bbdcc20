import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatTempoTarget } from '../domain/format/playlistText';
import type { PlaylistTarget } from '../model/playlist';
import { useServices } from '../services/ServicesContext';
import { DARK_COLORS } from '../theme/colors';
import { Footnote } from '../theme/text';
import { RADII, SIZES, SPACING } from '../theme/themes';

/** A playlist's tempo. A shaped playlist gets the two-colour tag. */
export function TempoTag({ target }: { target: PlaylistTarget }): ReactElement {
  const { GradientView } = useServices();
  const { accent, highlight } = DARK_COLORS;
  return (
    <Frame>
      {target.shape && (
        <GradientView
          colors={
            target.shape.curve === 'fade'
              ? [highlight, accent]
              : [accent, highlight]
          }
        />
      )}
      <TagText $isOnGradient={target.shape !== null} $weight="semiBold">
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
