import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useSubjects } from '../../../hooks/useSubjects';
import type { Translations } from '../../../i18n/locales/fi';
import { useLocale } from '../../../i18n/useLocale';
import type { SubjectId } from '../../../modules/content/types';
import { spacing } from '../../../theme/metrics';
import { SUBJECT_APPEARANCE } from '../../../theme/subjectAppearance';

const STRUCTURE_KEYS: Record<SubjectId, keyof Translations['structures']> = {
  'math-advanced': 'math-advanced',
  'math-basic': 'math-basic',
  english: 'english',
  physics: 'science',
  biology: 'science',
  history: 'humanities',
  'social-studies': 'humanities',
  psychology: 'psychology',
  literacy: 'literacy',
};

export function StructuresScreen(): ReactElement {
  const { t, language, formatMinutes } = useLocale();
  const { allSubjects } = useSubjects();
  return (
    <StackScreen title={t('reference.structure')}>
      <ScrollColumn>
        {allSubjects.map(subject => (
          <RowGroup key={subject.id}>
            <ListRow
              leading={<IconTile {...SUBJECT_APPEARANCE[subject.id]} />}
              title={subject.names[language]}
              subtitle={`${formatMinutes(subject.fullExamMinutes)} · ${t('common.points', { points: subject.fullExamMaxPoints })}`}
            />
            <View style={styles.lines}>
              {t(`structures.${STRUCTURE_KEYS[subject.id]}`)
                .split('\n')
                .map(line => (
                  <AppText key={line}>{line}</AppText>
                ))}
            </View>
          </RowGroup>
        ))}
      </ScrollColumn>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.xs, paddingVertical: spacing.ms } });
