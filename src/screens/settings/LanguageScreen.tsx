import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Footnote } from '../../components/settings/Footnote';
import { Card } from '../../components/shared/Card';
import { CheckRing } from '../../components/shared/CheckRing';
import { RowContent } from '../../components/shared/RowContent';
import { RowPressable } from '../../components/shared/RowPressable';
import { ScrollScreen } from '../../components/shared/ScrollScreen';
import { LANGUAGES } from '../../domain/language';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { spacing } from '../../theme/layout';

const OPTIONS = ['system', ...LANGUAGES] as const;

export const LanguageScreen = (): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const { language, deviceLanguage, updateSettings } = useStore(
    useRuntime().settings,
  );
  return (
    <ScrollScreen title={t('language.title')}>
      <View style={styles.options}>
        <Card role="radiogroup" aria-label={t('language.title')}>
          {OPTIONS.map(option => {
            const isSystem = option === 'system';
            const title = isSystem
              ? t('language.system')
              : LANGUAGE_NAMES[option];
            return (
              <RowPressable
                key={option}
                role="radio"
                label={title}
                aria-checked={option === language}
                onPress={() => updateSettings({ language: option })}
              >
                <View style={styles.option}>
                  <RowContent
                    title={title}
                    detail={
                      isSystem ? LANGUAGE_NAMES[deviceLanguage] : undefined
                    }
                    trailing={
                      <CheckRing
                        isChecked={option === language}
                        isAnimated={false}
                        color={colors.primary}
                        size={26}
                      />
                    }
                  />
                </View>
              </RowPressable>
            );
          })}
        </Card>
      </View>
      <Footnote text={t('language.footnote')} />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  options: { paddingTop: spacing.s },
  option: { paddingHorizontal: 6 },
});
