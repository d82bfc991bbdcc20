import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Gutter } from '../theme/layout';
import { SPACING } from '../theme/themes';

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
      {footer && <Footer $gap="sm">{footer}</Footer>}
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

const Footer = styled(Gutter)`
  margin: ${SPACING.sm}px 0 ${SPACING.md}px;
`;
