import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useLocale } from '../../../i18n/useLocale';
import type { Part, Task } from '../../../modules/content/types';
import { useAppDispatch } from '../../../store/hooks';
import { editDraft } from '../../../store/thunks/practice';
import {
  RichTextResourcesContext,
  type DescribedFigure,
  type RichTextResources,
} from '../../organisms/RichText/contexts';
import { Sheet } from '../../organisms/Sheet';
import { FigureViewer } from './FigureViewer';
import { MaterialViewer } from './MaterialViewer';
import { TaskContext, type TaskContextValue } from './TaskContext';

/** Provides the task to its parts, and hosts the one sheet for its material and its figures. */
export function TaskProvider({
  task,
  scope,
  children,
}: PropsWithChildren<{ task: Task; scope: string }>): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const [materialPart, setMaterialPart] = useState<Part>();
  const [figure, setFigure] = useState<DescribedFigure>();

  const contextValue = useMemo((): TaskContextValue & RichTextResources => {
    const draftKey = { taskId: task.id, scope };
    return {
      task,
      draftKey,
      formulas: task.formulas,
      assets: task.assets,
      applyEdit: edit => dispatch(editDraft(draftKey, edit)),
      openMaterial(part): void {
        Keyboard.dismiss();
        setMaterialPart(part);
      },
      openFigure(describedFigure): void {
        Keyboard.dismiss();
        setFigure(describedFigure);
      },
    };
  }, [dispatch, task, scope]);

  return (
    <TaskContext value={contextValue}>
      <RichTextResourcesContext value={contextValue}>
        {children}
        {(figure ?? materialPart) && (
          <Sheet
            title={t(figure ? 'task.figure' : 'task.material')}
            onClose={() => (figure ? setFigure(undefined) : setMaterialPart(undefined))}
          >
            {figure ? (
              <FigureViewer {...figure} />
            ) : (
              materialPart && <MaterialViewer part={materialPart} />
            )}
          </Sheet>
        )}
      </RichTextResourcesContext>
    </TaskContext>
  );
}
