import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../components/atoms/AppIcon';
import { AppText } from '../components/atoms/AppText';
import { Touchable } from '../components/atoms/Touchable';
import { useColumnWidth } from '../hooks/useColumnWidth';
import { useLocale } from '../i18n/useLocale';
import { brand } from '../theme/colors';
import {
  BookOpenIcon,
  CalendarDaysIcon,
  HouseIcon,
  SettingsIcon,
  TimerIcon,
  type Icon,
} from '../theme/icons';
import { layout, radii, shadows, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, Icon> = {
  Home: HouseIcon,
  Practice: BookOpenIcon,
  SimulationSetup: TimerIcon,
  Reference: CalendarDaysIcon,
  Settings: SettingsIcon,
};
/** Below this width, the active tab has room for its label but not for its icon. */
const MIN_FULL_WIDTH = 350;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const isNarrow = useColumnWidth() < MIN_FULL_WIDTH;
  return (
    <View style={[styles.frame, { paddingBottom: Math.max(insets.bottom, spacing.ms) }]}>
      <View role="tablist" style={[styles.bar, isNarrow && styles.narrowBar]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={t(`tabs.${name}`)}
              style={[layout.center, styles.tab, isActive && styles.activeTab]}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              {!(isActive && isNarrow) && (
                <AppIcon
                  icon={TAB_ICONS[name]}
                  size={isActive ? 'medium' : 'large'}
                  color={isActive ? 'navy' : 'onNavyMuted'}
                />
              )}
              {isActive && (
                <AppText
                  variant="label"
                  color="navy"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  frame: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: spacing.ms,
    paddingTop: spacing.xs,
  },
  bar: {
    flexDirection: 'row',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.bar,
    boxShadow: shadows.softGlow,
  },
  narrowBar: { gap: 2, padding: 6 },
  tab: {
    flexDirection: 'row',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: brand.onNavyFill,
  },
  activeTab: { flex: 1, backgroundColor: brand.lime },
}));
