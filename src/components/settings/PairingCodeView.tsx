import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { useKeyChange } from '../../hooks/useKeyChange';
import { createPairingLink } from '../../services/sync/pairingCode';
import { spacing } from '../../theme/layout';
import { showToast } from '../../utils/showToast';
import { ActionButton } from '../shared/ActionButton';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { MessageView } from '../shared/MessageView';
import { NoticeBanner } from '../shared/NoticeBanner';
import { ScrollScreen } from '../shared/ScrollScreen';
import { QrCode } from './QrCode';

/** Breaks a code at its middle dash, into two lines of equal length. */
const splitCode = (code: string): string =>
  code.replace(/^((?:\w+-){3}\w+)-/, '$1\n');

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
          <QrCode
            text={createPairingLink(pairingCode)}
            label={t('link.qrLabel')}
          />
          <AppText selectable variant="heading" isCentered style={styles.code}>
            {splitCode(pairingCode)}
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
  content: {
    alignItems: 'center',
    gap: spacing.l,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.l,
  },
  code: { letterSpacing: 1.5 },
});
