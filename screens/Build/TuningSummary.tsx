import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { formatTuning } from '../../domain/format/tuningText';
import { DEFAULT_TUNING } from '../../model/tuning';
import { useStores } from '../../stores/StoresContext';
import { Caption } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';

/** One line that describes the tuning, unless it is the default. */
export function TuningSummary({
  onPress,
}: {
  onPress(): void;
}): ReactElement | null {
  const summary = useStore(useStores().build, state =>
    formatTuning(state.settings.tuning),
  );
  if (summary === formatTuning(DEFAULT_TUNING)) {
    return null;
  }
  return (
    <Container aria-label={`Tuning: ${summary}`} onPress={onPress}>
      <Icon name="tune-variant" color="textSecondary" size={SIZES.iconSmall} />
      <Caption>{summary}</Caption>
    </Container>
  );
}

const Container = styled(TouchTarget)`
  flex-direction: row;
  gap: ${SPACING.sm}px;
  margin-top: -${SPACING.md}px;
`;
