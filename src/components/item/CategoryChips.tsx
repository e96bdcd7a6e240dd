import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../domain/category';
import type { Item } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { CATEGORY_ICONS } from '../../theme/categoryIcons';
import { spacing } from '../../theme/layout';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';

const SOURCE_ICONS: Record<Item['catSource'], LucideIcon> = {
  dictionary: BookOpen,
  ai: Sparkles,
  user: Pencil,
  none: CircleQuestionMark,
};

interface CategoryChipsProps {
  categories: Category[];
  source: Item['catSource'];
  onToggle: (category: Category) => void;
}

export const CategoryChips = ({
  categories,
  source,
  onToggle,
}: CategoryChipsProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const SourceIcon = SOURCE_ICONS[source];
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" isSecondary>
        {t('item.categories')}
      </AppText>
      <View style={styles.chips}>
        {CATEGORIES.map(category => {
          const isChecked = categories.includes(category);
          const accent = colors.categories[category];
          const Icon = isChecked ? Check : CATEGORY_ICONS[category];
          return (
            <Chip
              key={category}
              text={t(`category.${category}`)}
              leading={<Icon size={18} color={accent.color} />}
              selection={{ role: 'checkbox', isChecked, accent }}
              onPress={() => onToggle(category)}
            />
          );
        })}
      </View>
      <View style={styles.source}>
        <SourceIcon size={16} color={colors.textSecondary} />
        <AppText variant="note" isSecondary>
          {t(`item.source.${source}`)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.s },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
});
