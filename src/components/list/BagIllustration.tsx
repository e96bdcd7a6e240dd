import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { shadows } from '../../theme/layout';
import { IconTile } from '../shared/IconTile';
import { ItemTile } from '../shared/ItemTile';

const TILE_SIZE = 48;

const TILES = [
  { category: 'grocery', emoji: '🥑', left: 0, top: 14, rotate: '-12deg' },
  { category: 'pharmacy', emoji: '💊', left: 168, top: 2, rotate: '10deg' },
  { category: 'post_office', emoji: '✉️', left: 10, top: 120, rotate: '8deg' },
  { category: 'hardware', emoji: '🔨', left: 166, top: 114, rotate: '-8deg' },
] as const;

export const BagIllustration = (): ReactElement => (
  <View aria-hidden style={styles.illustration}>
    <IconTile
      icon={ShoppingBag}
      accent={useColors().brand}
      size={148}
      isRound
    />
    {TILES.map(({ category, emoji, left, top, rotate }) => (
      <View
        key={category}
        style={[styles.tile, { left, top, transform: [{ rotate }] }]}
      >
        <ItemTile category={category} emoji={emoji} size={TILE_SIZE} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  illustration: {
    width: 216,
    height: 172,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { position: 'absolute', borderRadius: 14, boxShadow: shadows.control },
});
