import { useContext, type ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { SIZES } from '../../theme/themes';
import { Icon } from '../Icon';
import { DragStoreContext } from './dragStore';
import { RowIndexContext } from './SortableCell';

/** Less than the distance at which a scroll view takes the touch. */
const ACTIVATION_DISTANCE = 3;

/** Drags the SortableList row that contains it. */
export function SortHandle(): ReactElement {
  const index = useContext(RowIndexContext);
  const { translationY, startDrag, dropRow, cancelDrag } =
    useContext(DragStoreContext)!.getState();
  // Auto-scroll can recycle this view during its gesture, so only window coordinates stay valid.
  const startY = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: event => startY.set(event.absoluteY),
    onActivate: event => {
      translationY.set(event.absoluteY - startY.get());
      scheduleOnRN(startDrag, index);
    },
    onUpdate: event => translationY.set(event.absoluteY - startY.get()),
    onDeactivate: event => scheduleOnRN(event.canceled ? cancelDrag : dropRow),
  });
  return (
    <GestureDetector gesture={gesture}>
      <Handle aria-hidden testID="drag-handle">
        <Icon name="drag-horizontal-variant" color="textSecondary" />
      </Handle>
    </GestureDetector>
  );
}

const Handle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${SIZES.touchTarget}px;
  height: ${SIZES.coverMedium}px;
`;
