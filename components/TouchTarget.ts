import styled from 'styled-components/native';
import { SIZES } from '../theme/themes';
import { Touchable } from './Touchable';

/** Centres its content in an area that is large enough for a thumb. */
export const TouchTarget = styled(Touchable)`
  min-width: ${SIZES.touchTarget}px;
  min-height: ${SIZES.touchTarget}px;
  align-items: center;
  justify-content: center;
`;
