import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollColumn } from '../ScrollColumn';
import type { PracticeProps } from './PracticeFooter';
import { UndoBar } from './UndoBar';

/** Shown when no task is left. The last rating can still be undone. */
export function PracticeEnd({
  scope,
  onUndone,
  children,
}: PropsWithChildren<Pick<PracticeProps, 'scope' | 'onUndone'>>): ReactElement {
  return (
    <ScrollColumn>
      {children}
      <UndoBar scope={scope} onUndone={onUndone} />
    </ScrollColumn>
  );
}
