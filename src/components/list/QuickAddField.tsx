import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
} from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useQuickAdd } from '../../hooks/useQuickAdd';
import { useRuntime } from '../../hooks/useRuntime';
import { radii, spacing } from '../../theme/layout';
import { typography } from '../../theme/typography';
import { IconTile } from '../shared/IconTile';
import { SpringPressable } from '../shared/SpringPressable';

export const QuickAddField = (): ReactElement => {
  const { listView } = useRuntime();
  const colors = useColors();
  const { t } = useTranslation();
  const addLine = useQuickAdd();
  const inputRef = useRef<TextInputInstance>(null);
  const { draftText, isEditing, setDraftText, setEditing } = useStore(listView);

  useEffect(() => {
    if (isEditing) {
      inputRef.current?.focus();
    }
  }, [isEditing]);

  // Not on blur: a hardware keyboard must be able to move focus to the suggestions.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      // Android's Back hides the keyboard but leaves the field focused.
      if (Platform.OS === 'android') {
        inputRef.current?.blur();
      }
      setEditing(false);
    });
    return () => subscription.remove();
  }, [setEditing]);

  return (
    <View style={[styles.field, { backgroundColor: colors.headerField }]}>
      <TextInput
        ref={inputRef}
        aria-label={t('list.fieldLabel')}
        placeholder={t('list.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={draftText}
        onChangeText={text => {
          setDraftText(text);
          // iOS commits an autocorrection after the field has lost focus.
          if (inputRef.current?.isFocused()) {
            setEditing(true);
          }
        }}
        onFocus={() => setEditing(true)}
        onSubmitEditing={event => addLine(event.nativeEvent.text)}
        autoFocus={isEditing}
        // A single-line field would turn the line breaks of a paste into spaces.
        multiline
        submitBehavior="submit"
        enterKeyHint="done"
        style={[styles.input, { color: colors.text }]}
      />
      <View style={styles.plus}>
        <Plus size={22} color={colors.primary} />
      </View>
      {draftText.trim() !== '' && (
        <SpringPressable
          label={t('list.add')}
          onPress={() => addLine(draftText)}
          style={styles.submit}
        >
          <IconTile
            icon={ArrowUp}
            accent={{ color: colors.onAccent, tint: colors.primary }}
            size={36}
          />
        </SpringPressable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
  },
  input: {
    flex: 1,
    minHeight: 52,
    maxHeight: 132,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    paddingTop: spacing.l,
    paddingBottom: spacing.l,
    paddingLeft: spacing.xxxl,
    paddingRight: spacing.s,
    borderRadius: radii.field,
    textAlignVertical: 'center',
  },
  plus: { position: 'absolute', left: 14, pointerEvents: 'none' },
  submit: { alignSelf: 'flex-end', margin: 2 },
});
