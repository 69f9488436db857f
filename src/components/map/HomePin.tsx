import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/theme';

const HEAD_SIZE = 40;
const DOT_SIZE = 14;

/** A teardrop whose tip is the bottom centre of its bounds. */
export function HomePin() {
  return (
    <View collapsable={false} style={styles.bounds}>
      <View style={styles.head}>
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A native marker is a bitmap of its bounds, so they must contain the rotated corner.
  bounds: { padding: 2, paddingBottom: Math.ceil((HEAD_SIZE * (Math.SQRT2 - 1)) / 2) },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: fixedColors.white,
    borderRadius: HEAD_SIZE / 2,
    borderBottomRightRadius: 0,
    backgroundColor: fixedColors.navy,
    transform: [{ rotate: '45deg' }],
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: fixedColors.amber },
});
