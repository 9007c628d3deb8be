import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../../../modules/content/types';
import { layout } from '../../../theme/metrics';
import { ScrollColumn } from '../ScrollColumn';
import { useHasPainted } from './firstPaint';
import { PartCard } from './question/PartCard';
import { TaskIntroduction } from './question/TaskIntroduction';
import { AutoScoreSummary } from './solution/AutoScoreSummary';
import { Solution } from './solution/Solution';
import { TaskProvider } from './TaskProvider';
import { useKeyboardScroll } from './useKeyboardScroll';
import { useSectionScroll } from './useSectionScroll';

interface TaskLayoutProps {
  task: Task;
  /** The scope of the draft that holds the answers. */
  scope: string;
  /** Locks the answers and shows the solution. */
  isRevealed: boolean;
  /** Locks the answers without showing the solution. */
  isReadOnly?: boolean;
  /** In a run, the topics would hint at the method. */
  hidesTopics?: boolean;
  /** Scrolls with the task, before it. */
  header?: ReactNode;
  /** Scrolls with the task, after it. */
  trailer?: ReactNode;
  renderFooter(actions: { scrollToRubric(): void }): ReactNode;
}

/** One task, for practice, review, a run and scoring. Key it by the task's id. */
export function TaskLayout({
  task,
  scope,
  isRevealed,
  isReadOnly = false,
  hidesTopics,
  header,
  trailer,
  renderFooter,
}: TaskLayoutProps): ReactElement {
  const { scrollRef, contentRef, scrollToSection } = useSectionScroll();
  const handleScroll = useKeyboardScroll(scrollRef);
  const partsRef = useRef<View>(null);
  const solutionRef = useRef<View>(null);
  const rubricRef = useRef<View>(null);
  const wasRevealedRef = useRef(isRevealed);
  const hasPainted = useHasPainted();
  const areAllPartsRevealed = useDeferredValue(isRevealed);
  const hasAutoScoredParts = task.parts.some(part => part.kind !== 'open');
  const visibleParts = hasPainted ? task.parts : task.parts.slice(0, task.material ? 0 : 1);

  useEffect(() => {
    if (!hasPainted) {
      return;
    }
    if (isRevealed && !wasRevealedRef.current) {
      scrollToSection(hasAutoScoredParts ? partsRef : solutionRef);
    }
    wasRevealedRef.current = isRevealed;
  }, [isRevealed, hasPainted, hasAutoScoredParts, scrollToSection]);

  return (
    <TaskProvider task={task} scope={scope}>
      <ScrollColumn ref={scrollRef} onScroll={handleScroll} hasFooter>
        <View ref={contentRef} collapsable={false} style={layout.stack}>
          {header}
          <TaskIntroduction hidesTopics={hidesTopics} isComplete={hasPainted} />
          <View ref={partsRef} collapsable={false} style={layout.stack}>
            {isRevealed && hasAutoScoredParts && (
              <AutoScoreSummary onReadWhy={() => scrollToSection(solutionRef)} />
            )}
            {visibleParts.map((part, index) => (
              <PartCard
                key={part.id}
                part={part}
                isRevealed={index > 0 && hasAutoScoredParts ? areAllPartsRevealed : isRevealed}
                isReadOnly={isReadOnly}
              />
            ))}
          </View>
          {isRevealed && hasPainted && (
            <Solution ref={solutionRef} rubricRef={rubricRef} isBelowFold={hasAutoScoredParts} />
          )}
          {hasPainted && trailer}
        </View>
      </ScrollColumn>
      {renderFooter({ scrollToRubric: () => scrollToSection(rubricRef) })}
    </TaskProvider>
  );
}
