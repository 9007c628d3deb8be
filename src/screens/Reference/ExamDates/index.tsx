import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { IconTile } from '../../../components/atoms/IconTile';
import { Banner } from '../../../components/molecules/Banner';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { Select } from '../../../components/organisms/Select';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useNow } from '../../../hooks/useClock';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLocale } from '../../../i18n/useLocale';
import { countDaysUntilExam, findNextExam, sortByDate } from '../../../modules/content/examDates';
import { getSessionId } from '../../../modules/content/sessions';
import { SUBJECT_IDS, type ExamDate } from '../../../modules/content/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSubjectIds } from '../../../store/selectors';
import { layout } from '../../../theme/metrics';
import { SUBJECT_APPEARANCE } from '../../../theme/subjectAppearance';

export function ExamDatesScreen(): ReactElement {
  const { t, language, formatDate, formatDayCount, formatSession } = useLocale();
  const { catalog } = useEnvironment();
  const subjectIds = useAppSelector(selectSubjectIds);
  const now = useNow();
  const allExams = sortByDate(catalog.pack.examDates);
  const nextExam = findNextExam(allExams, SUBJECT_IDS, now) ?? allExams.at(-1);
  const [sessionId, setSessionId] = useState(nextExam && getSessionId(nextExam));
  const sessionLabels = new Map(allExams.map(exam => [getSessionId(exam), formatSession(exam)]));
  const exams = allExams.filter(exam => getSessionId(exam) === sessionId);

  function renderExam(exam: ExamDate): ReactElement {
    const dayCount = countDaysUntilExam(exam, now);
    return (
      <ListRow
        key={exam.subjectId}
        leading={<IconTile {...SUBJECT_APPEARANCE[exam.subjectId]} />}
        title={catalog.getSubject(exam.subjectId).names[language]}
        details={
          <View style={layout.wrap}>
            <AppText variant="small">{formatDate(exam.date, 'weekdayShort')}</AppText>
            {dayCount >= 0 && <Chip label={formatDayCount(dayCount)} />}
            {exam.isPreliminary && <Chip label={t('reference.preliminary')} tone="amber" />}
          </View>
        }
      />
    );
  }

  return (
    <StackScreen title={t('reference.dates')}>
      <ScrollColumn>
        <View style={layout.wrap}>
          <Select
            label={t('subject.session')}
            options={[...sessionLabels].reverse().map(([value, label]) => ({ value, label }))}
            value={sessionId}
            onChange={setSessionId}
          />
        </View>
        <RowGroup title={t('common.mySubjects')}>
          {exams.filter(exam => subjectIds.includes(exam.subjectId)).map(renderExam)}
        </RowGroup>
        <RowGroup title={t('common.otherSubjects')}>
          {exams.filter(exam => !subjectIds.includes(exam.subjectId)).map(renderExam)}
        </RowGroup>
        <Banner text={t('reference.startTime')} />
      </ScrollColumn>
    </StackScreen>
  );
}
