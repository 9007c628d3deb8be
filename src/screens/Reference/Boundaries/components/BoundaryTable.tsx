import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { SideScroller } from '../../../../components/atoms/SideScroller';
import { useLocale } from '../../../../i18n/useLocale';
import { getSessionId } from '../../../../modules/content/sessions';
import type { GradeBoundary } from '../../../../modules/content/types';
import { createThemedStyles } from '../../../../theme/useTheme';
import { PASSING_GRADES } from '../passingGrades';

const SESSION_COLUMN_WIDTH = 68;
const GRADE_COLUMN_WIDTH = 31;

export function BoundaryTable({ tables }: { tables: GradeBoundary[] }): ReactElement {
  const { t, formatSession } = useLocale();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const sessionCell = [styles.grow, { width: SESSION_COLUMN_WIDTH * fontScale, flexGrow: 4 }];
  const gradeCell = [styles.grow, { width: GRADE_COLUMN_WIDTH * fontScale }];
  return (
    <SideScroller>
      <View role="table" aria-label={t('reference.boundaries')} style={styles.grow}>
        <View role="row" style={styles.row}>
          <View role="cell" style={sessionCell} />
          {PASSING_GRADES.map(({ grade, tone }) => (
            <View key={grade} role="columnheader" style={gradeCell}>
              <AppText variant="heading" color={tone} isCentered>
                {grade}
              </AppText>
            </View>
          ))}
        </View>
        {tables.map(table => (
          <View
            key={getSessionId(table)}
            accessible
            role="row"
            style={[styles.row, styles.bodyRow]}
          >
            <View role="rowheader" style={sessionCell}>
              <AppText variant="label">{formatSession(table)}</AppText>
            </View>
            {PASSING_GRADES.map(({ grade }) => (
              <View key={grade} role="cell" style={gradeCell}>
                <AppText variant="small" isCentered isTabular>
                  {table.minPoints[grade]}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </SideScroller>
  );
}

const useStyles = createThemedStyles(palette => ({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: 10 },
  bodyRow: { paddingTop: 10, borderTopWidth: 1, borderColor: palette.border },
}));
