import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { AppText } from './AppText';

const LARGE_TILE_SIZE = 72;

interface IconTileProps {
  icon: LucideIcon;
  /** Shown in place of `icon`. */
  emoji?: string;
  accent: Accent;
  size?: number;
  isRound?: boolean;
}

export const IconTile = ({
  icon: Icon,
  emoji,
  accent,
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement => (
  <View
    aria-hidden
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.3),
        backgroundColor: accent.tint,
      },
    ]}
  >
    {emoji ? (
      <AppText variant={size < LARGE_TILE_SIZE ? 'emoji' : 'emojiLarge'}>
        {emoji}
      </AppText>
    ) : (
      <Icon
        size={Math.round(size * (size < LARGE_TILE_SIZE ? 0.52 : 0.42))}
        color={accent.color}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
