import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radii } from '../../theme/layout';

const DISPLAY_SIZE = 216;
const QUIET_ZONE_MODULES = 4;

const buildPath = (modules: boolean[][]): string =>
  modules
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');

interface QrCodeProps {
  text: string;
  /** The accessible name. */
  label: string;
}

/** Black on white in both themes, because not every camera reads an inverted code. */
export const QrCode = ({ text, label }: QrCodeProps): ReactElement => {
  const { data, size } = useMemo(
    () => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES }),
    [text],
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg
        width={DISPLAY_SIZE}
        height={DISPLAY_SIZE}
        viewBox={`0 0 ${size} ${size}`}
      >
        <Path d={buildPath(data)} fill="black" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { backgroundColor: 'white', borderRadius: radii.field },
});
