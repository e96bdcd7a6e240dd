import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../hooks/useColors';
import { useKeyChange } from '../../hooks/useKeyChange';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { ActionButton } from '../shared/ActionButton';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { MessageView } from '../shared/MessageView';
import { ScrollScreen } from '../shared/ScrollScreen';

export const AccountChangeView = (): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const changeKey = useKeyChange();
  const openScreen = useOpenScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  const resolveChange = (choice: 'merge' | 'replace'): void =>
    changeKey(
      () => sync.getState().resolveAccountChange(choice),
      () => openScreen('List'),
    );

  return (
    <ScrollScreen
      title={t('settings.sync')}
      footer={
        <>
          <ActionButton
            label={t('link.merge')}
            onPress={() => resolveChange('merge')}
          />
          <ActionButton
            label={t('link.replace')}
            accent={colors.danger}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <MessageView
        icon={CloudAlert}
        accent={colors.warning}
        title={t('notice.accountChangedTitle')}
        body={t('link.accountChangedBody')}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('link.replaceTitle')}
          body={t('link.replaceBody')}
          confirmLabel={t('link.replaceConfirm')}
          isDestructive
          onConfirm={() => resolveChange('replace')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
};
