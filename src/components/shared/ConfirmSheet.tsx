import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/layout';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';

const SHEET_ANIMATION = SlideInDown.duration(220);

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called after either answer, and on Android's back button. */
  onClose: () => void;
}

/** A question with both answers in thumb reach. It is open for as long as it is mounted. */
export const ConfirmSheet = ({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          entering={SHEET_ANIMATION}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <BottomBar>
            <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText isSecondary>{body}</AppText>
            </ScrollView>
            <ActionButton
              label={confirmLabel}
              accent={isDestructive ? colors.danger : undefined}
              onPress={() => {
                onClose();
                onConfirm();
              }}
            />
            <ActionButton
              label={cancelLabel ?? t('common.cancel')}
              accent={colors.neutral}
              onPress={onClose}
            />
          </BottomBar>
        </Animated.View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, maxHeight: '88%' },
  text: { gap: spacing.s, padding: spacing.s },
});
