import { memo, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import { BadgeCheckIcon, LightbulbIcon, TriangleAlertIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';
import { AppText } from '../../../atoms/AppText';
import { Card } from '../../../atoms/Card';
import { ExternalLink } from '../../../molecules/ExternalLink';
import { FallbackTag } from '../../../molecules/FallbackTag';
import { SectionHeading } from '../../../molecules/SectionHeading';
import { RichText } from '../../../organisms/RichText';
import { countFirstScreenBlocks, useHasPainted } from '../firstPaint';
import { useTaskContext } from '../TaskContext';
import { PointsSplit } from './PointsSplit';

const SECTION_ICONS = {
  explanation: LightbulbIcon,
  goodAnswerFeatures: BadgeCheckIcon,
  typicalTrap: TriangleAlertIcon,
};

interface TextSectionProps extends PropsWithChildren {
  field: keyof typeof SECTION_ICONS;
  blockLimit?: number;
}

function TextSection({ field, blockLimit, children }: TextSectionProps): ReactElement {
  const { t } = useLocale();
  const text = useTaskContext().task[field];
  const isWarning = field === 'typicalTrap';
  return (
    <Card variant={isWarning ? 'warning' : 'plain'}>
      <SectionHeading
        title={t(`solution.${field}`)}
        icon={SECTION_ICONS[field]}
        isWarning={isWarning}
      >
        <FallbackTag texts={[text]} />
      </SectionHeading>
      <RichText text={text} blockLimit={blockLimit} />
      {children}
    </Card>
  );
}

function SourceCredit(): ReactElement {
  const { t, formatSession } = useLocale();
  const { task } = useTaskContext();
  return (
    <View>
      <AppText variant="caption" color="textMuted">
        {`${t('solution.credit', { session: formatSession(task).toLowerCase() })} ${t(task.secondHand ? 'solution.secondHand' : 'solution.ownWords')}`}
      </AppText>
      <ExternalLink label={t('solution.original')} url={task.sourceCredit} />
    </View>
  );
}

interface SolutionProps {
  ref: Ref<View>;
  rubricRef: Ref<View>;
  /** True if the solution opens out of sight, so none of it is needed for the first frame. */
  isBelowFold: boolean;
}

/** The four sections that "Show explanation" opens. */
export const Solution = memo(function Solution({
  ref,
  rubricRef,
  isBelowFold,
}: SolutionProps): ReactElement {
  const { task } = useTaskContext();
  const { height } = useWindowDimensions();
  const hasPainted = useHasPainted();
  const firstBlockCount = isBelowFold ? 0 : countFirstScreenBlocks(task.explanation.blocks);
  return (
    // Until the rest has rendered, the minimum height leaves room to scroll this view to the top.
    <View
      ref={ref}
      collapsable={false}
      style={[layout.stack, !hasPainted && { minHeight: height }]}
    >
      <TextSection field="explanation" blockLimit={hasPainted ? undefined : firstBlockCount} />
      {hasPainted && (
        <>
          <TextSection field="goodAnswerFeatures">
            <SourceCredit />
          </TextSection>
          <TextSection field="typicalTrap" />
          <View ref={rubricRef} collapsable={false}>
            <PointsSplit />
          </View>
        </>
      )}
    </View>
  );
});
