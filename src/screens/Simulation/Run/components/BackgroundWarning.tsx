import { useEffect, useState, type ReactElement } from 'react';
import { AppState, View } from 'react-native';
import { AppIcon } from '../../../../components/atoms/AppIcon';
import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { useLocale } from '../../../../i18n/useLocale';
import { TriangleAlertIcon, XIcon } from '../../../../theme/icons';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';

/** Shown after the app has been in the background, until it is closed. */
export function BackgroundWarning(): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        setIsVisible(true);
      }
    });
    return () => subscription.remove();
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={[layout.row, styles.warning]}>
      <AppIcon icon={TriangleAlertIcon} color="amber" />
      <AppText
        variant="caption"
        color="amber"
        sizing="fill"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {t('run.backgroundWarning')}
      </AppText>
      <IconButton icon={XIcon} label={t('common.close')} onPress={() => setIsVisible(false)} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  warning: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    backgroundColor: palette.tones.amber.background,
  },
}));
