import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AccountChangeView } from '../../components/settings/AccountChangeView';
import { JoinListView } from '../../components/settings/JoinListView';
import { OptionChips } from '../../components/settings/OptionChips';
import { PairingCodeView } from '../../components/settings/PairingCodeView';
import { ActionButton } from '../../components/shared/ActionButton';
import { MessageView } from '../../components/shared/MessageView';
import { ScrollScreen } from '../../components/shared/ScrollScreen';
import { useColors } from '../../hooks/useColors';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/layout';
import type { ScreenProps } from '../../types/navigation';

const TABS = ['showTab', 'enterTab'] as const;

export const LinkDeviceScreen = ({
  route,
}: ScreenProps<'LinkDevice'>): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const problem = useStore(useRuntime().sync, state => state.problem);
  const linkedCode = route.params?.code;
  const [tab, setTab] = useState(TABS[linkedCode === undefined ? 0 : 1]);
  const [codeText, setCodeText] = useState(linkedCode ?? '');
  const [hasJoined, setHasJoined] = useState(false);

  if (problem === 'accountChanged') {
    return <AccountChangeView />;
  }

  if (hasJoined) {
    return (
      <ScrollScreen
        title={t('link.title')}
        footer={
          <ActionButton
            label={t('common.done')}
            onPress={() => openScreen('List')}
          />
        }
      >
        <MessageView
          icon={CircleCheck}
          accent={colors.success}
          title={t('link.linkedTitle')}
          body={t('link.linkedBody')}
        />
      </ScrollScreen>
    );
  }

  const tabs = (
    <View style={styles.tabs}>
      <OptionChips
        label={t('link.title')}
        options={TABS}
        selectedOption={tab}
        formatOption={option => t(`link.${option}`)}
        onSelect={setTab}
      />
    </View>
  );
  return tab === 'showTab' ? (
    <PairingCodeView tabs={tabs} />
  ) : (
    <JoinListView
      tabs={tabs}
      text={codeText}
      isSubmittedOnMount={codeText === linkedCode}
      onChangeText={setCodeText}
      onJoined={() => setHasJoined(true)}
    />
  );
};

const styles = StyleSheet.create({
  tabs: { paddingTop: spacing.s, paddingBottom: spacing.l },
});
