import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useItemActions } from '../../hooks/useItemActions';
import { useItemForm } from '../../hooks/useItemForm';
import { spacing } from '../../theme/layout';
import { ActionButton } from '../shared/ActionButton';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ItemTile } from '../shared/ItemTile';
import { NoticeBanner } from '../shared/NoticeBanner';
import { ScrollScreen } from '../shared/ScrollScreen';
import { CategoryChips } from './CategoryChips';
import { ItemTextField } from './ItemTextField';
import { NoteField } from './NoteField';

interface ItemEditorProps {
  item: Item;
}

export const ItemEditor = ({ item }: ItemEditorProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteItem } = useItemActions(item.id);
  const [isClosing, setIsClosing] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const form = useItemForm(item, () => setIsClosing(true));
  const isDeletedElsewhere = item.status === 'deleted' && !isClosing;

  usePreventRemove(form.hasChanges && !isClosing, ({ data }) =>
    setBlockedAction(data.action),
  );
  // An effect, because the guard above must be lifted before the screen can close.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return (
    <ScrollScreen
      title={t('item.title')}
      footer={
        <View style={styles.actions}>
          {!isDeletedElsewhere && (
            <ActionButton
              label={t('common.delete')}
              icon={Trash}
              accent={colors.danger}
              onPress={() => {
                setIsClosing(true);
                deleteItem();
              }}
              style={styles.deleteButton}
            />
          )}
          <ActionButton
            label={t(isDeletedElsewhere ? 'item.restoreAndSave' : 'item.save')}
            onPress={form.saveItem}
            style={styles.saveButton}
          />
        </View>
      }
    >
      {isDeletedElsewhere && (
        <NoticeBanner
          icon={Trash}
          accent={colors.warning}
          title={t('item.deletedTitle')}
          body={t('item.deletedBody')}
        />
      )}
      <View style={styles.form}>
        <View style={styles.tile}>
          <ItemTile
            category={form.categories[0] ?? 'other'}
            emoji={form.emoji}
            size={88}
          />
        </View>
        <View style={styles.nameRow}>
          <ItemTextField
            control={form.control}
            name="name"
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            containerStyle={styles.nameField}
          />
          <ItemTextField
            control={form.control}
            name="quantity"
            autoCapitalize="none"
            enterKeyHint="done"
            containerStyle={styles.quantityField}
          />
        </View>
        <CategoryChips
          categories={form.categories}
          source={form.source}
          onToggle={form.toggleCategory}
        />
        <NoteField control={form.control} />
      </View>
      {blockedAction && (
        <ConfirmSheet
          title={t('item.discardTitle')}
          body={t('item.discardBody')}
          confirmLabel={t('item.discard')}
          cancelLabel={t('item.keepEditing')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  form: { gap: 20, paddingHorizontal: spacing.l, paddingTop: spacing.s },
  tile: { alignItems: 'center' },
  nameRow: { flexDirection: 'row', gap: spacing.m },
  nameField: { flex: 2 },
  quantityField: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 8, maxWidth: '100%' },
});
