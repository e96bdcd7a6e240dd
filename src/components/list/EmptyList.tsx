import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useQuickAdd } from '../../hooks/useQuickAdd';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/layout';
import { MessageView } from '../shared/MessageView';
import { ScrollContent } from '../shared/ScrollContent';
import { BagIllustration } from './BagIllustration';
import { ListNotices } from './ListNotices';
import { SuggestionChip } from './SuggestionChip';

const EXAMPLES = [
  { key: 'grocery', emoji: '🥛' },
  { key: 'hardware', emoji: '🔋' },
  { key: 'post_office', emoji: '✉️' },
] as const;

export const EmptyList = (): ReactElement => {
  const { listView } = useRuntime();
  const { t } = useTranslation();
  const addLine = useQuickAdd();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <ScrollContent>
      <ListNotices />
      <MessageView
        illustration={
          !isKeyboardVisible && !isShortWindow && <BagIllustration />
        }
        title={t('list.emptyTitle')}
        body={t('list.emptyBody')}
      >
        <View style={styles.examples}>
          {EXAMPLES.map(({ key, emoji }) => {
            const name = t(`list.examples.${key}`);
            return (
              <SuggestionChip
                key={key}
                name={name}
                emoji={emoji}
                // Text that is already in the field is added along with the example.
                onPress={() =>
                  addLine(`${listView.getState().draftText}, ${name}`)
                }
              />
            );
          })}
        </View>
      </MessageView>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.s,
    marginHorizontal: -spacing.m,
  },
});
