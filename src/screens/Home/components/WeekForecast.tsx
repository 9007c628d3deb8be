import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { useLocale } from '../../../i18n/useLocale';
import type { ReviewQueue } from '../../../modules/review/queue';
import { brand } from '../../../theme/colors';
import { BAR_MAX_FONT_SCALE, spacing } from '../../../theme/metrics';

const BAR_HEIGHT = { min: 4, max: 44 };

export function WeekForecast({ forecast }: Pick<ReviewQueue, 'forecast'>): ReactElement {
  const { t, formatDate } = useLocale();
  const maxCount = Math.max(1, ...forecast.map(({ count }) => count));
  const days = forecast
    .map(({ day, count }) => `${formatDate(day, 'weekdayShort')}: ${count}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={t('home.weekAhead', { days })} style={styles.week}>
      {forecast.map(({ day, count }, index) => (
        <View key={index} style={styles.day}>
          <View style={styles.barSlot}>
            <View
              style={[
                styles.bar,
                index === 0 && styles.todayBar,
                { height: BAR_HEIGHT.min + ((BAR_HEIGHT.max - BAR_HEIGHT.min) * count) / maxCount },
              ]}
            />
          </View>
          <AppText variant="chip" color="onNavyMuted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {formatDate(day, 'weekday')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: spacing.xs },
  day: { minWidth: 17, alignItems: 'center', gap: spacing.xs },
  barSlot: { height: BAR_HEIGHT.max, justifyContent: 'flex-end' },
  bar: { width: 13, borderRadius: 4, backgroundColor: brand.indigoLight },
  todayBar: { backgroundColor: brand.limeLight },
});
