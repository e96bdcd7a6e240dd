import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radii, shadows, spacing } from '../../theme/layout';
import type { ToastContent } from '../../utils/showToast';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface ToastCardProps extends ToastContent {
  onHide: () => void;
}

export const ToastCard = ({
  message,
  onUndo,
  onHide,
}: ToastCardProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <View style={[styles.card, { backgroundColor: colors.toast }]}>
      <AppText variant="label" color={colors.onToast} style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <TextButton
          text={t('common.undo')}
          color={colors.toastAction}
          // The toast's swipe would take over the touch after 2 pt of movement.
          isCancelable={false}
          onPress={() => {
            onHide();
            onUndo();
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: spacing.l,
    paddingHorizontal: spacing.s,
    alignContent: 'center',
    borderRadius: radii.field,
    boxShadow: shadows.toast,
  },
  message: { flexGrow: 1, flexBasis: 160, padding: spacing.s },
});
