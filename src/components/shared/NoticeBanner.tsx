import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

interface NoticeBannerProps {
  icon: LucideIcon;
  accent: Accent;
  title: string;
  body?: string;
  action?: { text: string; onPress: () => void };
  onDismiss?: () => void;
}

export const NoticeBanner = ({
  icon: Icon,
  accent,
  title,
  body,
  action,
  onDismiss,
}: NoticeBannerProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={[styles.banner, { backgroundColor: accent.tint }]}>
      <View style={styles.icon}>
        <Icon size={20} color={accent.color} />
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          <AlertText text={title} variant="labelStrong" color={accent.color} />
          {body && <AppText variant="caption">{body}</AppText>}
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={accent.color} />
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label={t('common.dismiss')}
          icon={X}
          variant="plain"
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: spacing.m,
    marginHorizontal: spacing.l,
    borderRadius: radii.field,
  },
  icon: { padding: spacing.m, paddingRight: spacing.xs },
  content: { flex: 1, alignItems: 'flex-start' },
  text: {
    gap: 2,
    paddingVertical: spacing.m,
    paddingHorizontal: spacing.s,
    maxWidth: '100%',
  },
  action: { marginTop: -spacing.l, maxWidth: '100%' },
});
