import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../../components/atoms/AppIcon';
import { AppText } from '../../../../components/atoms/AppText';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { TaskPager } from '../../../../components/templates/TaskLayout/TaskFooter';
import { useReducedMotion } from '../../../../hooks/useReducedMotion';
import { useLocale } from '../../../../i18n/useLocale';
import { brand } from '../../../../theme/colors';
import type { Icon } from '../../../../theme/icons';
import { layout, radii, spacing } from '../../../../theme/metrics';

const TAB_MIN_WIDTH = 56;

interface TaskTabsProps {
  tabs: { stateLabel: string; icon?: Icon }[];
  pager: TaskPager;
}

export function TaskTabs({ tabs, pager }: TaskTabsProps): ReactElement {
  const { t } = useLocale();
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, pager.index - 2) * (TAB_MIN_WIDTH + spacing.sm),
      animated,
    });
  }, [pager.index, animated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={[layout.row, styles.content]}>
        {tabs.map(({ stateLabel, icon }, index) => {
          const isActive = index === pager.index;
          return (
            <Touchable
              key={index}
              role="tab"
              aria-selected={isActive}
              aria-label={t('run.taskTab', { number: index + 1, state: stateLabel })}
              style={[layout.center, styles.tab, isActive && styles.activeTab]}
              onPress={() => pager.onSelect(index)}
            >
              <AppText variant="strong" color={isActive ? 'navy' : 'white'}>
                {index + 1}
              </AppText>
              {icon && <AppIcon icon={icon} size="small" color={isActive ? 'navy' : 'limeLight'} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  tab: {
    flex: 1,
    minWidth: TAB_MIN_WIDTH,
    flexDirection: 'row',
    gap: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: brand.onNavyFill,
  },
  activeTab: { backgroundColor: brand.white },
});
