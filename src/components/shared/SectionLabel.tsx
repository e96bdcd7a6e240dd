import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';

interface SectionLabelProps {
  text: string;
}

export const SectionLabel = ({ text }: SectionLabelProps): ReactElement => (
  <AppText role="heading" variant="overline" isSecondary style={styles.label}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.l,
    paddingTop: 20,
    paddingBottom: spacing.s,
  },
});
