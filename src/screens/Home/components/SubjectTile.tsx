import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppText } from '../../../components/atoms/AppText';
import { getCardSurface } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ProgressRing } from '../../../components/atoms/ProgressRing';
import { Touchable } from '../../../components/atoms/Touchable';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useSubjectCompletion } from '../../../hooks/useSubjectCompletion';
import { useLocale } from '../../../i18n/useLocale';
import { countDaysUntilExam, findNextExam } from '../../../modules/content/examDates';
import type { ExamDate, Subject } from '../../../modules/content/types';
import { CalendarDaysIcon } from '../../../theme/icons';
import { layout, spacing } from '../../../theme/metrics';
import { SUBJECT_APPEARANCE } from '../../../theme/subjectAppearance';
import { createThemedStyles } from '../../../theme/useTheme';

interface SubjectTileProps {
  subject: Subject;
  width: number;
  now: Date;
}

export function SubjectTile({ subject, width, now }: SubjectTileProps): ReactElement {
  const { t, language, formatDate, formatDayCount } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const { doneCount, totalCount, percentage } = useSubjectCompletion(subject.id);
  const nextExam = findNextExam(useEnvironment().catalog.pack.examDates, [subject.id], now);
  const appearance = SUBJECT_APPEARANCE[subject.id];

  function describeExam(exam: ExamDate): string {
    const description = `${formatDate(exam.date, 'weekdayShort')} · ${formatDayCount(countDaysUntilExam(exam, now))}`;
    return exam.isPreliminary ? `${description} · ${t('reference.preliminary')}` : description;
  }

  return (
    <Touchable
      style={[styles.tile, { width }]}
      onPress={() => navigation.navigate('Subject', { subjectId: subject.id })}
    >
      <View style={layout.rowBetween}>
        <IconTile {...appearance} />
        <ProgressRing percentage={percentage} tone={appearance.tone} />
      </View>
      <AppText variant="strong" color="heading">
        {subject.names[language]}
      </AppText>
      <View style={[layout.baseline, styles.counts]}>
        <AppText variant="heading" color="heading">
          {doneCount}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
        >{`/ ${t('common.tasks', { count: totalCount })}`}</AppText>
      </View>
      <View style={styles.exam}>
        <AppIcon icon={CalendarDaysIcon} size="small" color="textMuted" />
        <AppText variant="caption" color="textMuted">
          {nextExam ? describeExam(nextExam) : t('home.noExamDate')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  tile: { ...getCardSurface(palette), gap: spacing.xs, padding: spacing.ms },
  counts: { marginTop: 'auto' },
  exam: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
