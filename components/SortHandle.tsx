import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import { SIZES } from '../theme/themes';
import { Icon } from './Icon';

/** Makes a `Sortable.Grid` a vertical list whose rows are dragged by a SortHandle. */
export const SORTABLE_LIST_PROPS = {
  customHandle: true,
  columns: 1,
  dragActivationDelay: 0,
  // By default, moving 5 points before the next frame cancels the drag.
  dragActivationFailOffset: Infinity,
  overDrag: 'vertical',
  activeItemScale: 1.02,
  itemEntering: null,
  itemExiting: null,
} as const;

export function SortHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <Handle aria-hidden testID="drag-handle">
        <Icon name="drag-horizontal-variant" color="textSecondary" />
      </Handle>
    </Sortable.Handle>
  );
}

const Handle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${SIZES.touchTarget}px;
  height: ${SIZES.coverMedium}px;
`;
