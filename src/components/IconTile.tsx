import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './tone';

type IconTileProps = { icon: IconName; tone?: Tone; large?: boolean };

export function IconTile({ icon, tone = 'info', large = false }: IconTileProps) {
  const styles = useStyles();
  const { fill, text } = getToneColors(useTheme(), tone);
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: fill }]}>
      <Icon name={icon} size={large ? 34 : 22} style={{ color: text }} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: { width: 40, height: 40, borderRadius: radii.tile, alignItems: 'center', justifyContent: 'center' },
  large: { width: 72, height: 72, borderRadius: radii.sheet },
}));
