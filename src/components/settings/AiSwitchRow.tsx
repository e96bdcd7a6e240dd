import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { radii } from '../../theme/layout';
import { IconTile } from '../shared/IconTile';
import { RowContent } from '../shared/RowContent';
import { RowPressable } from '../shared/RowPressable';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, because a platform switch alone is below the minimum target size. */
export const AiSwitchRow = (): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const { aiEnabled, updateSettings } = useStore(useRuntime().settings);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(aiEnabled ? THUMB_TRAVEL : 0, { duration: 150 }),
      },
    ],
  }));

  return (
    <RowPressable
      role="switch"
      label={t('settings.ai')}
      aria-checked={aiEnabled}
      accessibilityHint={t('settings.aiDetail')}
      onPress={() => updateSettings({ aiEnabled: !aiEnabled })}
    >
      <RowContent
        leading={<IconTile icon={Sparkles} accent={colors.brand} />}
        title={t('settings.ai')}
        detail={t('settings.aiDetail')}
        trailing={
          <View
            style={[
              styles.track,
              { backgroundColor: aiEnabled ? colors.primary : colors.ring },
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: colors.onHeader },
                thumbStyle,
              ]}
            />
          </View>
        }
      />
    </RowPressable>
  );
};

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: radii.round },
  thumb: { width: 24, height: 24, borderRadius: radii.round },
});
