import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Accent } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const SHORT_WINDOW_HEIGHT = 700;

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
  const { height } = useWindowDimensions();
  return (
    <View style={styles.message}>
      <View style={styles.picture}>
        {illustration}
        {icon && (
          <IconTile
            icon={icon}
            accent={accent ?? colors.brand}
            size={height < SHORT_WINDOW_HEIGHT ? 72 : 112}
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
  picture: { alignItems: 'center', marginBottom: spacing.m },
  actions: { marginTop: spacing.m, gap: spacing.s },
});
