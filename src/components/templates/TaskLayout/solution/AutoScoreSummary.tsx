import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import { getVerdict } from '../../../../modules/scoring/taskScore';
import { ArrowDownIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';
import { AppText } from '../../../atoms/AppText';
import { Button } from '../../../atoms/Button';
import { Card } from '../../../atoms/Card';
import { useAnswers, useTaskContext } from '../TaskContext';

/** How the choice and typed parts went, above those parts. */
export function AutoScoreSummary({ onReadWhy }: { onReadWhy(): void }): ReactElement {
  const { t } = useLocale();
  const { task } = useTaskContext();
  const parts = task.parts.filter(part => part.kind !== 'open');
  const correctCount = useAnswers(
    answers => parts.filter(part => getVerdict(part, answers) === 'correct').length,
  );
  const totalCount = Math.min(parts.length, task.chooseCount ?? Infinity);
  return (
    <Card variant="feature">
      <View style={[layout.wrap, layout.rowBetween]}>
        <AppText variant="title" color="white">
          {t('solution.summary', { correctCount, totalCount })}
        </AppText>
        <Button
          label={t('solution.readWhy')}
          icon={ArrowDownIcon}
          variant="onNavy"
          onPress={onReadWhy}
        />
      </View>
    </Card>
  );
}
