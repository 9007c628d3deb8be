import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/useClock';
import { useLocale } from '../../../i18n/useLocale';
import { RATINGS, type Rating } from '../../../modules/records/schemas';
import { countDaysUntilDue, scheduleCard } from '../../../modules/review/scheduler';
import { useAppSelector } from '../../../store/hooks';
import { selectLatestAttempts } from '../../../store/selectors';
import type { Tone } from '../../../theme/colors';
import { layout, radii, spacing } from '../../../theme/metrics';
import { usePalette } from '../../../theme/useTheme';
import { AppText } from '../../atoms/AppText';
import { Touchable } from '../../atoms/Touchable';

export const RATING_TONES: Record<Rating, Tone> = { hard: 'red', ok: 'blue', easy: 'green' };

interface RatingButtonsProps {
  taskId: string;
  score: { points: number; maxPoints: number };
  onRate(rating: Rating): void;
}

/** Each button shows the date on which its rating would bring the task back. */
export function RatingButtons({ taskId, score, onRate }: RatingButtonsProps): ReactElement {
  const { t, formatDate } = useLocale();
  const { tones } = usePalette();
  const now = useNow();
  const card = useAppSelector(state => selectLatestAttempts(state)[taskId]?.card);
  return (
    <View style={styles.row}>
      {RATINGS.map(rating => {
        const nextCard = scheduleCard(card, rating, score, now);
        const tone = RATING_TONES[rating];
        return (
          <Touchable
            key={rating}
            style={[layout.center, styles.button, { backgroundColor: tones[tone].background }]}
            onPress={() => onRate(rating)}
          >
            <AppText variant="heading" color={tone}>
              {t(`rating.${rating}`)}
            </AppText>
            <AppText variant="chip" color={tone} isCentered>
              {countDaysUntilDue(nextCard, now) === 1
                ? t('common.tomorrow')
                : formatDate(nextCard.dueAt, 'weekdayShort')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minHeight: 56, padding: spacing.xs, borderRadius: radii.button },
});
