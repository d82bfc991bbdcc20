import {
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { Modal } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { SheetViewProps } from '../services/SheetView';
import './sheet.css';

const DRAG_DISMISS_DISTANCE = 80;

/**
 * TrueSheet's browser build is a non-modal dialog that neither takes nor returns the keyboard
 * focus. react-native-web's Modal does both.
 */
export function SheetView({
  ref,
  title,
  header,
  footer,
  isFullHeight,
  isScreenFocused,
  isDismissible,
  onPresented,
  onDismissAttempt,
  onDismissed,
  children,
}: SheetViewProps): ReactElement {
  const { colors } = useTheme();
  const [isClosing, setIsClosing] = useState(false);
  const [dragDistance, setDragDistance] = useState(0);
  const dragStartY = useRef<number | null>(null);

  // A browser allows a file picker only just after a press, so there is no animation to wait for.
  useImperativeHandle(ref, () => ({ dismiss: () => Promise.resolve() }));

  function requestDismissal(): void {
    if (isDismissible) {
      setIsClosing(true);
    } else {
      setDragDistance(0);
      onDismissAttempt();
    }
  }

  function getDragDistance({ clientY }: PointerEvent): number {
    return Math.max(0, clientY - (dragStartY.current ?? clientY));
  }

  function startDrag(event: PointerEvent): void {
    dragStartY.current = event.clientY;
    // The pressed element captures the pointer, so that a button still receives its click.
    (event.target as Element).setPointerCapture(event.pointerId);
  }

  function updateDrag(event: PointerEvent): void {
    if (dragStartY.current !== null) {
      setDragDistance(getDragDistance(event));
    }
  }

  function endDrag(event: PointerEvent): void {
    if (getDragDistance(event) > DRAG_DISMISS_DISTANCE) {
      requestDismissal();
    } else {
      setDragDistance(0);
    }
    dragStartY.current = null;
  }

  return (
    <Modal
      transparent
      visible={isScreenFocused}
      aria-label={title}
      onShow={() => onPresented()}
      onRequestClose={requestDismissal}
    >
      <div className="sheet" data-closing={isClosing}>
        <div
          className="sheet-scrim"
          style={{ background: colors.scrim }}
          onClick={requestDismissal}
          onAnimationEnd={isClosing ? () => onDismissed() : undefined}
        />
        <div
          className="sheet-panel"
          data-full-height={isFullHeight}
          data-dragging={dragDistance > 0}
          style={{
            background: colors.surface,
            translate: `0 ${dragDistance}px`,
          }}
        >
          <div
            className="sheet-header"
            onPointerDown={startDrag}
            onPointerMove={updateDrag}
            onPointerUp={endDrag}
            onPointerCancel={endDrag}
          >
            <div
              className="sheet-handle"
              style={{ background: colors.surfaceRaised }}
            />
            {header}
          </div>
          {children}
          {footer}
        </div>
      </div>
    </Modal>
  );
}
