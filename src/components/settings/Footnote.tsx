import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';
import { AppText } from '../shared/AppText';

interface FootnoteProps {
  text: string;
}

export const Footnote = ({ text }: FootnoteProps): ReactElement => (
  <AppText variant="caption" isSecondary isCentered style={styles.footnote}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xl, paddingTop: spacing.l },
});
