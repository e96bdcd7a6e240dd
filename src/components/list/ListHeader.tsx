import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getOpenItems } from '../../domain/itemQueries';
import { formatListText } from '../../domain/parsing/formatListText';
import { useColors } from '../../hooks/useColors';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { radii, spacing } from '../../theme/layout';
import { showToast } from '../../utils/showToast';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { ListSummary } from './ListSummary';
import { QuickAddField } from './QuickAddField';

/** Below this height, such as on a phone in landscape, the field takes the title's place. */
const MIN_HEIGHT_FOR_TITLE = 480;

interface ListHeaderProps {
  openCount: number;
}

export const ListHeader = ({ openCount }: ListHeaderProps): ReactElement => {
  const { records, services, getActiveDictionary } = useRuntime();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const hasTitle = useWindowDimensions().height >= MIN_HEIGHT_FOR_TITLE;

  const shareList = (): void => {
    const items = getOpenItems(records.getState().items.values());
    if (items.length === 0) {
      showToast({ message: t('toast.nothingToShare') });
      return;
    }
    services.system
      .shareText(formatListText(items, getActiveDictionary()))
      .catch(() => showToast({ message: t('toast.shareFailed') }));
  };

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + spacing.xs,
          backgroundColor: colors.header,
          backgroundImage: colors.headerGradient,
        },
      ]}
    >
      <View style={styles.topRow}>
        <View style={styles.title}>
          {hasTitle ? (
            <AppText role="heading" variant="wordmark" color={colors.onHeader}>
              {t('common.appName')}
            </AppText>
          ) : (
            <QuickAddField />
          )}
        </View>
        <IconButton
          label={t('list.share')}
          icon={Share}
          variant="onHeader"
          onPress={shareList}
        />
        <IconButton
          label={t('settings.title')}
          icon={Settings}
          variant="onHeader"
          onPress={() => openScreen('Settings')}
        />
      </View>
      {hasTitle && (
        <>
          <ListSummary openCount={openCount} />
          <QuickAddField />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    padding: spacing.l,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  title: { flex: 1 },
});
