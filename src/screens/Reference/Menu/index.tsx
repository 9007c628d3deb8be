import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { TabScreen } from '../../../components/templates/TabScreen';
import { useNow } from '../../../hooks/useClock';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLocale } from '../../../i18n/useLocale';
import { countDaysUntilExam, findNextExam } from '../../../modules/content/examDates';
import { useAppSelector } from '../../../store/hooks';
import { selectSubjectIds } from '../../../store/selectors';
import {
  BookOpenIcon,
  CalendarDaysIcon,
  ChartLineIcon,
  FilesIcon,
  LayoutListIcon,
} from '../../../theme/icons';

const PAGES = [
  { route: 'ExamDates', name: 'dates', icon: CalendarDaysIcon, tone: 'blue' },
  { route: 'Boundaries', name: 'boundaries', icon: ChartLineIcon, tone: 'green' },
  { route: 'Papers', name: 'papers', icon: FilesIcon, tone: 'orange' },
  { route: 'Structures', name: 'structure', icon: LayoutListIcon, tone: 'violet' },
] as const;

function NextExamCard(): ReactElement | null {
  const { t, language, formatDate, formatDaysToExam } = useLocale();
  const { catalog } = useEnvironment();
  const now = useNow();
  const exam = findNextExam(catalog.pack.examDates, useAppSelector(selectSubjectIds), now);
  if (!exam) {
    return null;
  }
  return (
    <Card variant="feature">
      <View accessible>
        <AppText variant="small" color="limeLight">
          {catalog.getSubject(exam.subjectId).names[language]}
        </AppText>
        <AppText variant="title" color="white">
          {formatDaysToExam(countDaysUntilExam(exam, now))}
        </AppText>
        <AppText variant="small" color="onNavyMuted">
          {formatDate(exam.date, 'full')}
          {exam.isPreliminary && ` · ${t('reference.preliminary')}`}
        </AppText>
      </View>
    </Card>
  );
}

export function ReferenceScreen(): ReactElement {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { version, publishedAt, taskCount } = useEnvironment().catalog.pack;
  return (
    <TabScreen title={t('reference.title')}>
      <NextExamCard />
      <RowGroup>
        {PAGES.map(({ route, name, icon, tone }) => (
          <ListRow
            key={route}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`reference.${name}`)}
            subtitle={t(`reference.${name}Hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('reference.content')}>
        <ListRow
          leading={<IconTile icon={BookOpenIcon} tone="neutral" />}
          title={t('common.tasks', { count: taskCount })}
          subtitle={t('reference.contentVersion', {
            version,
            date: formatDate(publishedAt, 'full'),
          })}
        />
      </RowGroup>
    </TabScreen>
  );
}
