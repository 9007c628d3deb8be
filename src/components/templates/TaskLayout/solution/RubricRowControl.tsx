import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsColumnNarrowerThan } from '../../../../hooks/useColumnWidth';
import { useLocale } from '../../../../i18n/useLocale';
import type { Criterion, LocalizedMarkdown, RubricRow } from '../../../../modules/content/types';
import type { Mark } from '../../../../modules/records/schemas';
import { toggleRowEntry } from '../../../../modules/scoring/marks';
import { getPointStep } from '../../../../modules/scoring/taskScore';
import { layout, spacing } from '../../../../theme/metrics';
import { AppText } from '../../../atoms/AppText';
import { SelectionMark } from '../../../atoms/SelectionMark';
import { Touchable } from '../../../atoms/Touchable';
import { PointsStepper } from '../../../molecules/PointsStepper';
import { RichText } from '../../../organisms/RichText';
import { useAnswers, useTaskContext } from '../TaskContext';

/** Below this, the points go under the criterion. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;

function CriterionText({
  text,
  pointsLabel,
}: {
  text: LocalizedMarkdown;
  pointsLabel: string;
}): ReactElement {
  const isStacked = useIsColumnNarrowerThan(MIN_SIDE_BY_SIDE_WIDTH);
  return (
    <View style={[layout.fill, !isStacked && styles.sideBySide]}>
      <View style={!isStacked && layout.fill}>
        <RichText text={text} size="compact" />
      </View>
      <AppText variant="strong" sizing="fixed">
        {pointsLabel}
      </AppText>
    </View>
  );
}

interface CriterionToggleProps {
  entry: Criterion;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onToggle(): void;
}

function CriterionToggle({
  entry,
  role,
  isSelected,
  onToggle,
}: CriterionToggleProps): ReactElement {
  const { t } = useLocale();
  return (
    <Touchable role={role} aria-checked={isSelected} style={styles.criterion} onPress={onToggle}>
      <SelectionMark shape={role} isSelected={isSelected} />
      <CriterionText
        text={entry.criterion}
        pointsLabel={t('common.points', { points: entry.points })}
      />
    </Touchable>
  );
}

/** One row of the rubric: a plain criterion, or a group of items or levels. */
export const RubricRowControl = memo(function RubricRowControl({
  row,
  markKey,
}: {
  row: RubricRow;
  markKey: string;
}): ReactElement {
  const { t } = useLocale();
  const { task, applyEdit } = useTaskContext();
  const mark = useAnswers(answers => answers.marks[markKey]);
  const setMark = (newMark: Mark): void => applyEdit({ kind: 'mark', markKey, mark: newMark });
  const points = Math.min(row.points, mark?.points ?? 0);
  const entries = row.items ?? row.levels;
  const step = getPointStep(task);
  const isMarked = points > 0 || Boolean(mark?.selectedIndexes?.length);

  return (
    <View>
      {entries ? (
        <View style={styles.criterion}>
          <CriterionText
            text={row.criterion}
            pointsLabel={t('common.score', { points, maxPoints: row.points })}
          />
        </View>
      ) : (
        <CriterionToggle
          entry={row}
          role="checkbox"
          isSelected={isMarked}
          onToggle={() => setMark({ points: isMarked ? 0 : row.points })}
        />
      )}
      {entries?.map((entry, index) => (
        <CriterionToggle
          key={index}
          entry={entry}
          role={row.items ? 'checkbox' : 'radio'}
          isSelected={mark?.selectedIndexes?.includes(index) ?? false}
          onToggle={() => setMark(toggleRowEntry(row, mark, index))}
        />
      ))}
      {isMarked && row.points > step && (
        <View style={styles.stepper}>
          <PointsStepper
            label={t('solution.rowPoints')}
            value={points}
            range={{ min: entries ? 0 : step, max: row.points, step }}
            onChange={newPoints => setMark({ ...mark, points: newPoints })}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  criterion: { flexDirection: 'row', gap: 10, paddingVertical: 10 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stepper: { paddingLeft: 32, paddingBottom: 10 },
});
