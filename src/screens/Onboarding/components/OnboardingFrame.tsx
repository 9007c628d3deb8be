import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, MaxFontScaleContext } from '../../../components/atoms/AppText';
import { Gradient } from '../../../components/atoms/Gradient';
import { IconButton } from '../../../components/atoms/IconButton';
import { LightStatusBar } from '../../../components/atoms/LightStatusBar';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { useLocale } from '../../../i18n/useLocale';
import { brand } from '../../../theme/colors';
import { ChevronLeftIcon } from '../../../theme/icons';
import { BAR_MAX_FONT_SCALE, layout, radii, spacing } from '../../../theme/metrics';
import { DarkThemeContext } from '../../../theme/useTheme';

const STEP_ROUTES = ['Welcome', 'OnboardingSubjects', 'OnboardingNotice'] as const;

interface OnboardingFrameProps extends PropsWithChildren {
  step: (typeof STEP_ROUTES)[number];
  title?: string;
  footer: ReactNode;
}

/** Dark in both themes. */
export function OnboardingFrame({
  step,
  title,
  footer,
  children,
}: OnboardingFrameProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const stepIndex = STEP_ROUTES.indexOf(step);
  const previousStep = STEP_ROUTES[stepIndex - 1];
  return (
    <DarkThemeContext value>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <LightStatusBar />
        <Gradient colors={brand.nightGradient} direction="down" />
        <ScrollColumn hasFooter>
          {previousStep && (
            <View style={styles.back}>
              <IconButton
                icon={ChevronLeftIcon}
                label={t('common.back')}
                onPress={() => navigation.navigate(previousStep, undefined, { pop: true })}
              />
            </View>
          )}
          {title !== undefined && (
            <AppText role="heading" variant="title" color="white">
              {title}
            </AppText>
          )}
          {children}
        </ScrollColumn>
        <View style={[layout.column, styles.footer]}>
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
          <View
            accessible
            role="img"
            aria-label={t('onboarding.step', { step: stepIndex + 1, total: STEP_ROUTES.length })}
            style={styles.dots}
          >
            {STEP_ROUTES.map(route => (
              <View key={route} style={[styles.dot, route === step && styles.activeDot]} />
            ))}
          </View>
        </View>
      </View>
    </DarkThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brand.navyDeep },
  back: { alignSelf: 'flex-start', marginLeft: -spacing.ms, marginVertical: -spacing.sm },
  footer: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: brand.indigo },
  activeDot: { width: 22, backgroundColor: brand.lime },
});
