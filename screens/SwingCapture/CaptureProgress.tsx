import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { CaptureState } from '../../stores/golf/CaptureState';
import { Row } from '../../theme/layout';
import { OPACITIES, RADII, SIZES } from '../../theme/themes';

interface CaptureProgressProps extends Pick<CaptureState, 'swings'> {
  attemptIndex?: number;
}

/** One bar for each swing: full when captured, and dimmed for the current attempt. */
export function CaptureProgress({
  swings,
  attemptIndex,
}: CaptureProgressProps): ReactElement {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Swings captured"
      aria-valuemin={0}
      aria-valuemax={swings.length}
      aria-valuenow={swings.filter(Boolean).length}
      $gap="sm"
    >
      {swings.map((swing, index) => (
        <Bar
          key={index}
          $isCaptured={swing !== null}
          $isCurrent={index === attemptIndex}
        />
      ))}
    </Row>
  );
}

const Bar = styled.View<{ $isCaptured: boolean; $isCurrent: boolean }>`
  flex: 1;
  height: ${SIZES.progressBar}px;
  border-radius: ${RADII.tag}px;
  opacity: ${({ $isCurrent }) => ($isCurrent ? OPACITIES.disabled : 1)};
  background-color: ${({ theme, $isCaptured, $isCurrent }) => theme.colors[$isCaptured || $isCurrent ? 'accent' : 'surfaceRaised']};
`;
