import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../services/ServicesContext';
import type { ScrollRef, SheetViewHandle } from '../services/SheetView';
import { Row } from '../theme/layout';
import { Heading, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { SPACING } from '../theme/themes';
import { DiscardInputPrompt } from './DiscardInputPrompt';
import { IconButton } from './IconButton';
import { ScreenFocusContext } from './ScreenFocusContext';
import { openSheetCountStore, SheetOpeningContext } from './sheetState';

export interface SheetHandle {
  /**
   * Dismisses the sheet, and then calls `onClose` and `nextAction`. Use it to open another sheet, a
   * file picker or the share sheet: iOS does not present a view controller while it dismisses one.
   */
  closeSheet(nextAction?: () => void): void;
}

export interface SheetProps extends PropsWithChildren {
  ref?: Ref<SheetHandle>;
  title: string;
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the full height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
  /** For a child that is a virtualised list. The list then fills a full-height sheet, without padding. */
  listRef?: ScrollRef;
  /** The sheet then asks before it closes. On a phone, it ignores a tap outside it. */
  hasUnsavedInput?: boolean;
}

/** A modal panel at the bottom of a phone, or in the centre of an iPad. It is open while it is mounted and its screen is focused. */
export function Sheet({
  ref,
  title,
  onClose,
  footer,
  isFullHeight,
  listRef,
  hasUnsavedInput,
  children,
}: SheetProps): ReactElement {
  const { SheetView } = useServices();
  const isScreenFocused = useContext(ScreenFocusContext);
  const viewRef = useRef<SheetViewHandle>(null);
  const scrollRef = useRef<ScrollView>(null);
  const isClosing = useRef(false);
  const [isOpening, setIsOpening] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);

  useImperativeHandle(ref, () => ({ closeSheet }));
  useEffect(() => {
    if (isScreenFocused) {
      openSheetCountStore.setState(count => count + 1);
      return () => openSheetCountStore.setState(count => count - 1);
    }
  }, [isScreenFocused]);

  async function closeSheet(nextAction?: () => void): Promise<void> {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    await viewRef.current?.dismiss();
    // If another sheet has replaced this one during the dismissal, `onClose` would close that sheet.
    if (viewRef.current) {
      onClose();
    }
    nextAction?.();
  }

  /** A second attempt cancels the prompt, as Android back cancels a dialog. */
  function togglePrompt(): void {
    Keyboard.dismiss();
    setIsConfirming(!isConfirming);
  }

  const footerContent = isConfirming ? (
    <DiscardInputPrompt
      onKeep={() => setIsConfirming(false)}
      onDiscard={() => closeSheet()}
    />
  ) : (
    footer
  );

  return (
    <SheetView
      ref={viewRef}
      scrollRef={listRef ?? scrollRef}
      title={title}
      isFullHeight={isFullHeight || listRef !== undefined}
      isScreenFocused={isScreenFocused}
      isDismissible={!hasUnsavedInput}
      onPresented={() => setIsOpening(false)}
      onDismissAttempt={togglePrompt}
      onDismissed={onClose}
      header={
        <Header>
          <SheetTitle $grow numberOfLines={2}>
            {title}
          </SheetTitle>
          <IconButton
            icon="close"
            label="Close"
            color="textSecondary"
            onPress={hasUnsavedInput ? togglePrompt : closeSheet}
          />
        </Header>
      }
      footer={footerContent ? <Footer>{footerContent}</Footer> : undefined}
    >
      <SheetOpeningContext value={isOpening}>
        {listRef ? (
          children
        ) : (
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <Content $hasFooter={Boolean(footer)}>{children}</Content>
          </ScrollView>
        )}
      </SheetOpeningContext>
    </SheetView>
  );
}

const Header = styled(Row)`
  padding: ${SPACING.md}px ${SPACING.xs}px ${SPACING.xs}px ${SPACING.lg}px;
`;

const SheetTitle = styled(Heading).attrs({
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})`
  margin: ${SPACING.sm}px 0;
`;

const Content = styled.View<{ $hasFooter: boolean }>`
  gap: ${SPACING.md}px;
  padding: 0 ${SPACING.lg}px;
  padding-bottom: ${({ $hasFooter }) => ($hasFooter ? SPACING.sm : SPACING.lg)}px;
`;

const Footer = styled.View`
  gap: ${SPACING.md}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px ${SPACING.lg}px;
`;
