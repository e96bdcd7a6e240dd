import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemText } from '../../domain/editItem';
import { countCodePoints } from '../../domain/parsing/limits';
import { MAX_NOTE_LENGTH } from '../../domain/records';
import { spacing } from '../../theme/layout';
import { AppText } from '../shared/AppText';
import { ItemTextField } from './ItemTextField';

interface NoteFieldProps {
  control: Control<ItemText>;
}

export const NoteField = ({ control }: NoteFieldProps): ReactElement => {
  const { t } = useTranslation();
  const note = useWatch({ control, name: 'note' });
  return (
    <View>
      <ItemTextField
        control={control}
        name="note"
        placeholder={t('item.notePlaceholder')}
        multiline
        style={styles.input}
      />
      <AppText variant="caption" isSecondary style={styles.counter}>
        {`${countCodePoints(note)}/${MAX_NOTE_LENGTH}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 96, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', marginTop: spacing.xs },
});
