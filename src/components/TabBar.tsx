import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, useTheme } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const iconsByRoute: Record<string, { active: IconName; inactive: IconName }> = {
  Explore: { active: 'compass', inactive: 'compass-outline' },
  Fellows: { active: 'people', inactive: 'people-outline' },
  Community: { active: 'newspaper', inactive: 'newspaper-outline' },
  Inbox: { active: 'chatbubbles', inactive: 'chatbubbles-outline' },
  Me: { active: 'person', inactive: 'person-outline' },
};

/** The tab width that the longest label needs at a font scale of 1. */
const LABEL_WIDTH = 74;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const maxLabelScale = useWindowDimensions().width / state.routes.length / LABEL_WIDTH;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'tabActive' : 'tabInactive';
        const icon = iconsByRoute[route.name]?.[isActive ? 'active' : 'inactive'];
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function handlePress() {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (isActive || event.defaultPrevented) return;
          playSelectionHaptic();
          navigation.navigate(route.name, route.params);
        }

        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-label={badgeCount > 0 ? `${route.name}, ${badgeCount} new` : route.name}
            aria-selected={isActive}
            onPress={handlePress}
            style={styles.tab}
          >
            <View style={[styles.ring, isActive && styles.activeRing]}>
              {icon && <Icon name={icon} size={24} color={color} />}
              <View style={styles.badge}>
                <CountBadge count={badgeCount} tone="alert" />
              </View>
            </View>
            <AppText variant="captionBold" color={color} maxScale={maxLabelScale} numberOfLines={1}>
              {route.name}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  ring: {
    width: 58,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.tabBar,
    borderRadius: radii.pill,
  },
  activeRing: { borderColor: colors.tabActive },
  badge: { position: 'absolute', top: -3, left: 31 },
}));
