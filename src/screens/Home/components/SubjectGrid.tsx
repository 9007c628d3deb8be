import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { useNow } from '../../../hooks/useClock';
import { useColumnWidth, useIsColumnNarrowerThan } from '../../../hooks/useColumnWidth';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useSubjects } from '../../../hooks/useSubjects';
import { useLocale } from '../../../i18n/useLocale';
import { countDaysUntilExam, findNextExam } from '../../../modules/content/examDates';
import { spacing } from '../../../theme/metrics';
import { SubjectTile } from './SubjectTile';

const MIN_TWO_COLUMN_WIDTH = 350;

export function SubjectGrid(): ReactElement {
  const { t, formatDaysToExam } = useLocale();
  const { examDates } = useEnvironment().catalog.pack;
  const { ownSubjects } = useSubjects();
  const now = useNow();
  const gridWidth = useColumnWidth() - 2 * spacing.md;
  const hasOneColumn = useIsColumnNarrowerThan(MIN_TWO_COLUMN_WIDTH) || ownSubjects.length === 1;
  const tileWidth = hasOneColumn ? gridWidth : Math.floor((gridWidth - spacing.ms) / 2);
  const firstExam = findNextExam(
    examDates,
    ownSubjects.map(({ id }) => id),
    now,
  );
  const dayCount = firstExam && countDaysUntilExam(firstExam, now);

  return (
    <View style={styles.section}>
      <SectionHeading title={t('common.mySubjects')}>
        {dayCount !== undefined && (
          <AppText variant="caption" color="textMuted">
            {formatDaysToExam(dayCount)}
          </AppText>
        )}
      </SectionHeading>
      <View style={styles.grid}>
        {ownSubjects.map(subject => (
          <SubjectTile key={subject.id} subject={subject} width={tileWidth} now={now} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.ms, paddingTop: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.ms,
  },
});
