import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { Figure, Task } from '../../../modules/content/types';

export interface DescribedFigure {
  figure: Figure;
  description: string;
}

export interface RichTextResources extends Pick<Task, 'formulas' | 'assets'> {
  openFigure(figure: DescribedFigure): void;
}

export const RichTextResourcesContext = createContext<RichTextResources | undefined>(undefined);

export function useRichTextResources(): RichTextResources {
  return useRequiredContext(RichTextResourcesContext, 'RichTextResourcesContext');
}

export const FONT_SIZES = { reading: 16, compact: 15, table: 14 };
export const FontSizeContext = createContext<keyof typeof FONT_SIZES>('reading');
