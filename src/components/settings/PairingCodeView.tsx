import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { useKeyChange } from '../../hooks/useKeyChange';
import { createPairingLink } from '../../services/sync/pairingCode';
import { radii, spacing } from '../../theme/layout';
import { showToast } from '../../utils/showToast';
import { ActionButton } from '../shared/ActionButton';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { MessageView } from '../shared/MessageView';
import { NoticeBanner } from '../shared/NoticeBanner';
import { ScrollScreen } from '../shared/ScrollScreen';

interface PairingCodeViewProps {
  tabs: ReactNode;
}

export const PairingCodeView = ({
  tabs,
}: PairingCodeViewProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const { pairingCode, enableLinking, unlinkOtherDevices } = useStore(
    useRuntime().sync,
  );
  const changeKey = useKeyChange();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!pairingCode) {
    return (
      <ScrollScreen
        title={t('link.title')}
        footer={
          <ActionButton
            label={t('link.createCode')}
            onPress={() => changeKey(enableLinking)}
          />
        }
      >
        {tabs}
        <MessageView
          icon={QrCodeIcon}
          title={t('link.noCodeTitle')}
          body={t('link.noCodeBody')}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={t('link.title')}
      footer={
        <ActionButton
          label={t('link.unlink')}
          icon={Unlink}
          accent={colors.danger}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {tabs}
      <Card>
        <View style={styles.content}>
          <View
            accessible
            role="img"
            aria-label={t('link.qrLabel')}
            style={styles.qrCode}
          >
            <QrCode
              value={createPairingLink(pairingCode)}
              size={200}
              quietZone={16}
            />
          </View>
          <AppText selectable variant="title" isCentered style={styles.code}>
            {pairingCode}
          </AppText>
          <AppText variant="note" isSecondary isCentered>
            {t('link.showBody')}
          </AppText>
        </View>
      </Card>
      <NoticeBanner
        icon={ShieldAlert}
        accent={colors.warning}
        title={t('link.warning')}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('link.unlinkTitle')}
          body={t('link.unlinkBody')}
          confirmLabel={t('link.unlinkConfirm')}
          isDestructive
          onConfirm={() =>
            changeKey(unlinkOtherDevices, () =>
              showToast({ message: t('link.unlinked') }),
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.l, padding: spacing.xl },
  qrCode: { borderRadius: radii.field, overflow: 'hidden' },
  code: { width: 260, letterSpacing: 1 },
});
