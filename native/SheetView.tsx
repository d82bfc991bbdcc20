import { TrueSheet } from '@lodev09/react-native-true-sheet';
import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { SheetViewProps } from '../services/SheetView';
import { SIZES, SPACING } from '../theme/themes';

export function SheetView({
  ref,
  scrollRef,
  title,
  header,
  footer,
  isFullHeight,
  isDismissible,
  onPresented,
  onDismissAttempt,
  onDismissed,
  children,
}: SheetViewProps): ReactElement {
  const { colors } = useTheme();
  const sheetRef = useRef<TrueSheet>(null);
  const isDismissed = useRef(false);

  useImperativeHandle(ref, () => ({
    async dismiss() {
      isDismissed.current = true;
      await sheetRef.current?.dismiss();
    },
  }));

  // TrueSheet dismisses itself on unmount only on Android.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    return () => {
      if (Platform.OS === 'ios' && !isDismissed.current) {
        sheet?.dismiss();
      }
    };
  }, []);

  function reportUserDismissal(): void {
    if (!isDismissed.current) {
      isDismissed.current = true;
      onDismissed();
    }
  }

  return (
    <TrueSheet
      ref={sheetRef}
      scrollableRef={scrollRef}
      detents={[isFullHeight ? 1 : 'auto']}
      initialDetentIndex={0}
      presentation="form"
      dismissible={isDismissible}
      dismissThreshold="short"
      accessibilityOptions={{ paneTitle: title }}
      style={styles.content}
      // iOS 26 blends `backgroundColor` with its glass, and the footer has to match.
      backgroundColor={colors.surface}
      backgroundStyle={{ backgroundColor: colors.surface }}
      grabberOptions={{
        width: SIZES.touchTarget,
        height: SPACING.xs,
        topMargin: SPACING.sm,
        color: colors.surfaceRaised,
        adaptive: false,
      }}
      header={header}
      footer={footer}
      // Only an absolute footer rises above the keyboard.
      footerOptions={{ position: 'absolute' }}
      footerStyle={[styles.footer, { backgroundColor: colors.surface }]}
      onDidPresent={() => onPresented()}
      onDismissAttempt={() => onDismissAttempt()}
      onDidDismiss={reportUserDismissal}
    >
      {children}
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1 },
  // By default, a tap beside the footer's buttons reaches the row below it.
  footer: { pointerEvents: 'auto' },
});
