import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '../theme/layout';
import { Heading, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { DiscardInputPrompt } from './DiscardInputPrompt';
import { IconButton } from './IconButton';

const DISMISS_DRAG_DISTANCE = 80;
const NATIVE_DISMISSAL_MS = 100;
const OPEN_TIMING = {
  duration: DURATIONS_MS.standard,
  easing: Easing.out(Easing.cubic),
};

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the full height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
  /** The sheet then asks before Close, a drag, a tap outside it or Android back closes it. */
  hasUnsavedInput?: boolean;
}

/**
 * Call this after closing a sheet to open another sheet, a file picker or the share sheet:
 * iOS does not present a view controller while it dismisses one.
 */
export function runAfterSheetCloses(action: () => void): void {
  setTimeout(action, NATIVE_DISMISSAL_MS);
}

/** A modal panel at the bottom of a phone, or in the centre of a tablet. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isFullHeight,
  hasUnsavedInput,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isShort, isWide } = useLayoutSize();
  const isCentered = isWide && !isShort;
  const offset = useSharedValue(height);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => offset.set(withTiming(0, OPEN_TIMING)), [offset]);

  function dismissSheet(): void {
    offset.set(withTiming(height, { duration: DURATIONS_MS.quick }));
    setTimeout(onClose, DURATIONS_MS.quick);
  }

  function requestDismissal(): void {
    if (!hasUnsavedInput) {
      dismissSheet();
      return;
    }
    Keyboard.dismiss();
    offset.set(withTiming(0));
    // A second request cancels the prompt, as Android back cancels a dialog.
    setIsConfirming(!isConfirming);
  }

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(requestDismissal);
      } else {
        offset.set(withTiming(0));
      }
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / height,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestDismissal}
    >
      <GestureHandlerRootView onAccessibilityEscape={requestDismissal}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim },
            scrimStyle,
          ]}
        >
          {/* In a browser, the Modal would put the keyboard focus on a Pressable here. */}
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={requestDismissal}
          />
        </Animated.View>
        <KeyboardArea
          behavior="padding"
          pointerEvents="box-none"
          $topInset={insets.top}
          $isCentered={isCentered}
        >
          <Animated.View
            style={[
              styles.panel,
              isFullHeight && styles.fullHeight,
              isCentered ? styles.centered : { paddingBottom: insets.bottom },
              { backgroundColor: colors.surface },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <Header collapsable={false}>
                {!isCentered && <DragHandle />}
                <Row>
                  <SheetTitle
                    $grow
                    numberOfLines={2}
                    maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
                  >
                    {title}
                  </SheetTitle>
                  <IconButton
                    icon="close"
                    label="Close"
                    color="textSecondary"
                    onPress={requestDismissal}
                  />
                </Row>
              </Header>
            </GestureDetector>
            <Animated.ScrollView keyboardShouldPersistTaps="handled">
              <Content $hasFooter={Boolean(footer)}>{children}</Content>
            </Animated.ScrollView>
            {(isConfirming || footer) && (
              <Footer>
                {isConfirming ? (
                  <DiscardInputPrompt
                    onKeep={() => setIsConfirming(false)}
                    onDiscard={dismissSheet}
                  />
                ) : (
                  footer
                )}
              </Footer>
            )}
          </Animated.View>
        </KeyboardArea>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.oneColumnMaxWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  centered: { marginBottom: SPACING.xl, borderRadius: RADII.sheet },
  fullHeight: { flexGrow: 1 },
});

const KeyboardArea = styled.KeyboardAvoidingView<{
  $topInset: number;
  $isCentered: boolean;
}>`
  flex: 1;
  align-items: center;
  justify-content: ${({ $isCentered }) => ($isCentered ? 'center' : 'flex-end')};
  padding-top: ${({ $topInset }) => $topInset + SPACING.xl}px;
`;

const Header = styled.View`
  padding: ${SPACING.sm}px ${SPACING.xs}px ${SPACING.xs}px ${SPACING.lg}px;
`;

const SheetTitle = styled(Heading)`
  margin: ${SPACING.sm}px 0;
`;

const DragHandle = styled.View`
  align-self: center;
  width: ${SIZES.touchTarget}px;
  height: ${SPACING.xs}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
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
