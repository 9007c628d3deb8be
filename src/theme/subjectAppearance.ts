import type { SubjectId } from '../modules/content/types';
import type { Tone } from './colors';
import {
  AtomIcon,
  BrainIcon,
  CalculatorIcon,
  DnaIcon,
  FeatherIcon,
  LandmarkIcon,
  LanguagesIcon,
  ScaleIcon,
  SigmaIcon,
  type Icon,
} from './icons';

export const SUBJECT_APPEARANCE: Record<SubjectId, { icon: Icon; tone: Tone }> = {
  'math-advanced': { icon: SigmaIcon, tone: 'blue' },
  'math-basic': { icon: CalculatorIcon, tone: 'teal' },
  english: { icon: LanguagesIcon, tone: 'orange' },
  physics: { icon: AtomIcon, tone: 'violet' },
  history: { icon: LandmarkIcon, tone: 'amber' },
  'social-studies': { icon: ScaleIcon, tone: 'indigo' },
  biology: { icon: DnaIcon, tone: 'green' },
  psychology: { icon: BrainIcon, tone: 'pink' },
  literacy: { icon: FeatherIcon, tone: 'orchid' },
};
