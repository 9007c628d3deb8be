import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { LanguagePicker } from '../../../components/organisms/LanguagePicker';
import { useLocale } from '../../../i18n/useLocale';
import type { StackProps } from '../../../navigation/routes';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '../../../theme/metrics';
import { OnboardingFrame } from '../components/OnboardingFrame';
import { OrbitEmblem } from './components/OrbitEmblem';

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>): ReactElement {
  const { t } = useLocale();
  const { width, height } = useSafeAreaFrame();
  return (
    <OnboardingFrame
      step="Welcome"
      footer={
        <>
          <LanguagePicker variant="onNavy" />
          <Button
            label={t('common.continue')}
            variant="glowing"
            onPress={() => navigation.navigate('OnboardingSubjects')}
          />
        </>
      }
    >
      <View style={[layout.center, styles.hero]}>
        <OrbitEmblem size={Math.min(width * 0.84, height * 0.39)} />
        <View style={layout.stackTight}>
          <AppText
            role="heading"
            variant="display"
            color="white"
            isCentered
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {t('common.appName')}
          </AppText>
          <AppText color="onNavyMuted" isCentered>
            {t('onboarding.tagline')}
          </AppText>
        </View>
      </View>
    </OnboardingFrame>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm },
});
