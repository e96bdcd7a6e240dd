import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Accent } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface MessageViewProps {
  icon?: LucideIcon;
  accent?: Accent;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  body: string;
  /** Actions below the text. */
  children?: ReactNode;
}

/** An empty, error or success state: a picture, what happened, and what to do next. */
export const MessageView = ({
  icon,
  accent,
  illustration,
  title,
  body,
  children,
}: MessageViewProps): ReactElement => {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.message, isShortWindow && styles.shortMessage]}>
      <View style={[styles.picture, !isShortWindow && styles.spacedPicture]}>
        {illustration}
        {icon && (
          <IconTile
            icon={icon}
            accent={accent ?? colors.brand}
            size={isShortWindow ? 56 : 112}
            isRound
          />
        )}
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {body}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.l,
  },
  shortMessage: { paddingTop: spacing.s, paddingHorizontal: spacing.l },
  picture: { alignItems: 'center' },
  spacedPicture: { marginBottom: spacing.m },
  actions: { marginTop: spacing.m, gap: spacing.s },
});
