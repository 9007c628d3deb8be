import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import type { Part } from '../../../../modules/content/types';
import { isPartExcluded } from '../../../../modules/scoring/answers';
import { FileTextIcon } from '../../../../theme/icons';
import { layout, spacing } from '../../../../theme/metrics';
import { AppIcon } from '../../../atoms/AppIcon';
import { AppText } from '../../../atoms/AppText';
import { Card } from '../../../atoms/Card';
import { Chip } from '../../../atoms/Chip';
import { Touchable } from '../../../atoms/Touchable';
import { FallbackTag } from '../../../molecules/FallbackTag';
import { RichText } from '../../../organisms/RichText';
import { getPartMaterial } from '../MaterialViewer';
import { PartFeedback } from '../solution/PartFeedback';
import { useAnswers, useTaskContext } from '../TaskContext';
import { AnswerBox } from './AnswerBox';
import { ChoiceList } from './ChoiceList';

interface PartCardProps {
  part: Part;
  isRevealed: boolean;
  isReadOnly: boolean;
}

export const PartCard = memo(function PartCard({
  part,
  isRevealed,
  isReadOnly,
}: PartCardProps): ReactElement {
  const { t } = useLocale();
  const { task, openMaterial } = useTaskContext();
  const isExcluded = useAnswers(answers => isPartExcluded(task, part, answers));
  const isLocked = isRevealed || isReadOnly || isExcluded;
  const label = part.number ? t('task.answerTo', { number: part.number }) : t('task.answer');
  const choiceTexts = part.kind === 'choice' ? part.choices.map(choice => choice.text) : [];

  return (
    <>
      {part.intro && (
        <Card>
          <FallbackTag texts={[part.intro]} />
          <RichText text={part.intro} />
        </Card>
      )}
      <Card>
        <View style={layout.rowBetween}>
          <AppText variant="heading">{part.number ?? t('task.answer')}</AppText>
          <View style={[layout.wrap, layout.shrink]}>
            {getPartMaterial(task, part).length > 0 && (
              <Touchable style={styles.materialButton} onPress={() => openMaterial(part)}>
                <AppIcon icon={FileTextIcon} color="blue" />
                <AppText variant="label" color="blue">
                  {t('task.material')}
                </AppText>
              </Touchable>
            )}
            <FallbackTag texts={[part.text, ...choiceTexts]} />
            <Chip label={t('common.points', { points: part.points })} />
          </View>
        </View>
        {part.text && <RichText text={part.text} />}
        {part.kind === 'choice' ? (
          <ChoiceList part={part} label={label} isLocked={isLocked} isRevealed={isRevealed} />
        ) : (
          <AnswerBox part={part} label={label} isLocked={isLocked} />
        )}
        {isRevealed && part.kind !== 'open' && <PartFeedback part={part} />}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  materialButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    marginVertical: -11,
  },
});
