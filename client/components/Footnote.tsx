import { SPACING } from '@/constants/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface FootnoteProps {
  isCentered?: boolean;
  children: ReactNode;
}

export function Footnote({ isCentered, children }: FootnoteProps): ReactElement {
  return (
    <AppText variant="secondary" isCentered={isCentered} style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
});
