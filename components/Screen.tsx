import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SIZES, SPACING } from '../theme/themes';
import { BottomBar } from './BottomBar';
import { useIsSheetOpen } from './sheetState';

interface ScreenProps extends PropsWithChildren {
  /** Drawn behind the whole screen, the status bar included. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Holds the primary action, within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls itself. It then gets no gutter. */
  isScrollable?: boolean;
  /** Allows the width of two columns on a tablet. */
  hasTwoColumns?: boolean;
}

/** The frame of every screen: safe areas, keyboard avoidance, gutters and a maximum width. */
export function Screen({
  backdrop,
  header,
  footer,
  isScrollable = true,
  hasTwoColumns = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // A sheet avoids its own keyboard, and the screen behind it keeps its layout.
  const avoidsKeyboard = !useIsSheetOpen();
  const maxWidth = hasTwoColumns
    ? SIZES.twoColumnMaxWidth
    : SIZES.oneColumnMaxWidth;
  return (
    <SafeArea $insets={hasTabBar ? { ...insets, bottom: 0 } : insets}>
      {backdrop}
      <KeyboardArea behavior="padding" enabled={avoidsKeyboard}>
        <Bounded $maxWidth={maxWidth}>{header}</Bounded>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            <Content $maxWidth={maxWidth}>{children}</Content>
          </ScrollView>
        ) : (
          <ListArea $maxWidth={maxWidth}>{children}</ListArea>
        )}
        {footer && (
          <BottomBar>
            <Footer $maxWidth={maxWidth}>{footer}</Footer>
          </BottomBar>
        )}
      </KeyboardArea>
    </SafeArea>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });

const SafeArea = styled.View<{ $insets: EdgeInsets }>`
  flex: 1;
  padding: ${({ $insets: { top, right, bottom, left } }) => `${top}px ${right}px ${bottom}px ${left}px`};
  background-color: ${({ theme }) => theme.colors.background};
`;

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
`;

const Bounded = styled.View<{ $maxWidth: number }>`
  align-self: center;
  width: 100%;
  max-width: ${({ $maxWidth }) => $maxWidth}px;
`;

const ListArea = styled(Bounded)`
  flex: 1;
`;

const Content = styled(Bounded)`
  flex-grow: 1;
  gap: ${SPACING.md}px;
  padding: 0 ${SPACING.lg}px ${SPACING.md}px;
`;

const Footer = styled(Bounded)`
  gap: ${SPACING.sm}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px ${SPACING.md}px;
`;
