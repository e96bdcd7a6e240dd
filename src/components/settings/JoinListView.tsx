import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyChange } from '../../hooks/useKeyChange';
import { useRuntime } from '../../hooks/useRuntime';
import { parsePairingCode } from '../../services/sync/pairingCode';
import { spacing } from '../../theme/layout';
import { ActionButton } from '../shared/ActionButton';
import { AppText } from '../shared/AppText';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ScrollScreen } from '../shared/ScrollScreen';
import { TextField } from '../shared/TextField';

interface JoinListViewProps {
  tabs: ReactNode;
  text: string;
  /** True if `text` came from a link, which needs no tap before the confirmation. */
  isSubmittedOnMount: boolean;
  onChangeText: (text: string) => void;
  onJoined: () => void;
}

export const JoinListView = ({
  tabs,
  text,
  isSubmittedOnMount,
  onChangeText,
  onJoined,
}: JoinListViewProps): ReactElement => {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const changeKey = useKeyChange();
  const [isSubmitted, setIsSubmitted] = useState(isSubmittedOnMount);
  const { pairingCode: ownCode, joinList } = sync.getState();
  const code = parsePairingCode(text);
  const isJoinable = code !== null && code !== ownCode;
  const error = t(code === null ? 'link.invalidCode' : 'link.ownCode');

  return (
    <ScrollScreen
      title={t('link.title')}
      footer={
        <ActionButton
          label={t('link.join')}
          icon={Link}
          onPress={() => setIsSubmitted(true)}
        />
      }
    >
      {tabs}
      <View style={styles.form}>
        <AppText isSecondary>{t('link.enterBody')}</AppText>
        <TextField
          label={t('link.codeLabel')}
          value={text}
          error={isSubmitted && !isJoinable ? error : undefined}
          onChangeText={newText => {
            setIsSubmitted(false);
            onChangeText(newText);
          }}
          onSubmitEditing={() => setIsSubmitted(true)}
          autoFocus={!isSubmittedOnMount}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="go"
        />
      </View>
      {isSubmitted && isJoinable && (
        <ConfirmSheet
          title={t('link.confirmTitle')}
          body={t('link.confirmBody')}
          confirmLabel={t('link.confirm')}
          onConfirm={() => changeKey(() => joinList(code), onJoined)}
          onClose={() => setIsSubmitted(false)}
        />
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.l, paddingHorizontal: spacing.l },
});
