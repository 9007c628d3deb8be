import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import type { Grade } from '../../modules/content/types';
import { brand } from '../../theme/colors';
import { BAR_MAX_FONT_SCALE, layout, radii } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Gradient } from '../atoms/Gradient';

export function GradeBadge({
  grade,
  size,
}: {
  grade: Grade;
  size: 'small' | 'large';
}): ReactElement {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('result.estimate')}: ${grade}, ${t(`grades.${grade}`)}`}
      style={[layout.center, styles.badge, styles[size]]}
    >
      <Gradient colors={brand.limeGradient} direction="down" borderRadius={radii.pill} />
      <AppText
        variant={size === 'large' ? 'display' : 'heading'}
        color="navy"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {grade}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, backgroundColor: brand.lime },
  small: { width: 44, height: 44 },
  large: { width: 80, height: 80 },
});
