import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, MaxFontScaleContext } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { LightStatusBar } from '../../../../components/atoms/LightStatusBar';
import { useIsKeyboardVisible } from '../../../../hooks/useIsKeyboardVisible';
import { useLocale } from '../../../../i18n/useLocale';
import { ChevronLeftIcon } from '../../../../theme/icons';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';

interface RunHeaderProps extends PropsWithChildren {
  title: ReactNode;
  subtitle: string;
  action?: ReactNode;
}

/** Its children, the progress and the task tabs, give their room to the keyboard. */
export function RunHeader({ title, subtitle, action, children }: RunHeaderProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <LightStatusBar />
      <View style={[layout.column, styles.content]}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
          <View style={layout.row}>
            <View style={styles.start}>
              <IconButton
                icon={ChevronLeftIcon}
                label={t('common.back')}
                variant="onNavy"
                onPress={() => navigation.goBack()}
              />
            </View>
            <View style={layout.fill}>
              {title}
              <AppText variant="caption" color="onNavyMuted" isCentered>
                {subtitle}
              </AppText>
            </View>
            <View style={styles.end}>{action}</View>
          </View>
          {!isKeyboardVisible && children}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: { backgroundColor: palette.bar },
  content: { gap: spacing.ms, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  start: { marginLeft: -10 },
  end: { minWidth: 34 },
}));
