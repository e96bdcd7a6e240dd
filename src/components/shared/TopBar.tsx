import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
  title: string;
  /** Draws the bar as the top of a coloured header. */
  headerColor?: string;
  action?: ReactNode;
}

export const TopBar = ({
  title,
  headerColor,
  action,
}: TopBarProps): ReactElement => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top + spacing.s, backgroundColor: headerColor },
      ]}
    >
      <IconButton
        label={t('common.back')}
        icon={ArrowLeft}
        variant={headerColor ? 'onHeader' : 'raised'}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant={headerColor ? 'action' : 'title'}
        color={headerColor && colors.onHeader}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingBottom: spacing.s,
  },
  title: { flex: 1 },
});
