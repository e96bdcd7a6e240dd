import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { STORE_CATEGORIES } from '../../domain/category';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useRuntime';
import { IconTile } from '../shared/IconTile';
import { MessageView } from '../shared/MessageView';

const CONFETTI_COUNT = 14;
const CONFETTI_INDEXES = [...Array(CONFETTI_COUNT).keys()];
const BURST_SPRING = { stiffness: 140, damping: 12, mass: 1 };

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

const ConfettiPiece = ({
  index,
  progress,
}: ConfettiPieceProps): ReactElement => {
  const { categories } = useColors();
  const { color } =
    categories[STORE_CATEGORIES[index % STORE_CATEGORIES.length]];
  const angle = (2 * Math.PI * (index + 0.3)) / CONFETTI_COUNT;
  const radius = index % 2 === 0 ? 56 : 66;
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: 1.6 * Math.cos(angle) * radius * progress.get() },
      { translateY: Math.sin(angle) * radius * progress.get() },
      { rotate: `${index * 50 * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.confetti, { backgroundColor: color }, flightStyle]}
    />
  );
};

/** Shown when the last item for a store has been checked. */
export const Celebration = (): ReactElement => {
  const { haptics } = useServices();
  const colors = useColors();
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  useAnnouncement(t('nearby.allDoneTitle'));

  useEffect(() => {
    haptics.play('success');
    progress.set(withSpring(1, BURST_SPRING));
  }, [haptics, progress]);

  return (
    <MessageView
      title={t('nearby.allDoneTitle')}
      body={t('nearby.allDoneBody')}
      illustration={
        <View aria-hidden style={styles.burst}>
          {CONFETTI_INDEXES.map(index => (
            <ConfettiPiece key={index} index={index} progress={progress} />
          ))}
          <IconTile
            icon={PartyPopper}
            accent={colors.success}
            size={88}
            isRound
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  burst: { height: 136, alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute', width: 10, height: 5, borderRadius: 2 },
});
