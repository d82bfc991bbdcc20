import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '../theme/themes';
import { BottomBar } from './BottomBar';

/** Scrolling content above a fixed footer, in a Screen that is not scrollable. */
export function ScrollPanel({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

const Footer = styled(BottomBar)`
  gap: ${SPACING.sm}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px ${SPACING.md}px;
`;
