import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import type { Choice, ChoicePart } from '../../../../modules/content/types';
import {
  allowsMultipleChoices,
  getChoiceVerdict,
  toggleChoice,
} from '../../../../modules/scoring/choices';
import { layout, radii, spacing } from '../../../../theme/metrics';
import { createThemedStyles, usePalette } from '../../../../theme/useTheme';
import { AppIcon } from '../../../atoms/AppIcon';
import { AppText } from '../../../atoms/AppText';
import { SelectionMark } from '../../../atoms/SelectionMark';
import { Touchable } from '../../../atoms/Touchable';
import { RichText } from '../../../organisms/RichText';
import { VERDICT_APPEARANCE } from '../solution/verdictAppearance';
import { useAnswers, useTaskContext } from '../TaskContext';

const MIN_CHIP_COUNT = 5;
const MAX_CHIP_LENGTH = 18;
const NO_CHOICES: string[] = [];

function wrapsAsChips({ choices }: ChoicePart): boolean {
  return (
    choices.length >= MIN_CHIP_COUNT &&
    choices.every(({ text }) => text.blocks.join('').length <= MAX_CHIP_LENGTH)
  );
}

interface ChoiceListProps {
  part: ChoicePart;
  label: string;
  isLocked: boolean;
  isRevealed: boolean;
}

export function ChoiceList({ part, label, isLocked, isRevealed }: ChoiceListProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { tones } = usePalette();
  const { applyEdit } = useTaskContext();
  const selectedIds = useAnswers(answers => answers.choiceIds[part.id] ?? NO_CHOICES);
  const role = allowsMultipleChoices(part) ? 'checkbox' : 'radio';

  function renderChoice({ id, text }: Choice): ReactElement {
    const isSelected = selectedIds.includes(id);
    const verdict = getChoiceVerdict(part, id);
    const { icon, tone } = VERDICT_APPEARANCE[verdict];
    const showsVerdict = isRevealed && (isSelected || verdict === 'correct');
    return (
      <Touchable
        key={id}
        role={role}
        aria-checked={isSelected}
        disabled={isLocked}
        style={[
          styles.choice,
          isSelected && styles.selected,
          showsVerdict && {
            borderColor: tones[tone].text,
            backgroundColor: tones[tone].background,
          },
        ]}
        onPress={() =>
          applyEdit({
            kind: 'choices',
            partId: part.id,
            choiceIds: toggleChoice(part, selectedIds, id),
          })
        }
      >
        <SelectionMark shape={role} isSelected={isSelected} />
        <View style={styles.text}>
          <RichText text={text} />
        </View>
        {showsVerdict && (
          <View role="img" aria-label={t(`verdict.${verdict}`)}>
            <AppIcon icon={icon} color={tone} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <>
      {role === 'checkbox' && (
        <AppText variant="caption" color="textMuted">
          {t('task.chooseSeveral')}
        </AppText>
      )}
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        style={wrapsAsChips(part) ? layout.wrap : layout.stackTight}
      >
        {part.choices.map(renderChoice)}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  choice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.ms,
    paddingVertical: 11,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.selectedFill },
  text: { flexGrow: 1, flexShrink: 1 },
}));
