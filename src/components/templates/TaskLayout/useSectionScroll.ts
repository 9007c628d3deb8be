import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { spacing } from '../../../theme/metrics';

interface SectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all the sections. */
  contentRef: RefObject<View | null>;
  scrollToSection(sectionRef: RefObject<View | null>): void;
}

export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();
  const scrollToSection = useCallback(
    (sectionRef: RefObject<View | null>) => {
      if (contentRef.current) {
        sectionRef.current?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: y + spacing.xs, animated }),
        );
      }
    },
    [animated],
  );
  return { scrollRef, contentRef, scrollToSection };
}
