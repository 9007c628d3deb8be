import type { Verdict } from '../../../../modules/scoring/taskScore';
import type { Tone } from '../../../../theme/colors';
import { CheckIcon, MinusIcon, XIcon, type Icon } from '../../../../theme/icons';

export const VERDICT_APPEARANCE: Record<Verdict, { icon: Icon; tone: Tone }> = {
  correct: { icon: CheckIcon, tone: 'green' },
  partial: { icon: MinusIcon, tone: 'amber' },
  wrong: { icon: XIcon, tone: 'red' },
  blank: { icon: MinusIcon, tone: 'neutral' },
};
