import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { LocalizedMarkdown, Part, Task } from '../../../modules/content/types';
import { spacing } from '../../../theme/metrics';
import { RichText } from '../../organisms/RichText';
import { useTaskContext } from './TaskContext';

/** The intro that opens the part's group, and the task's material. */
export function getPartMaterial(task: Task, part: Part): LocalizedMarkdown[] {
  const intros = task.parts
    .slice(0, task.parts.indexOf(part) + 1)
    .flatMap(({ intro }) => intro ?? []);
  return [intros.at(-1), task.material].filter(text => text !== undefined);
}

export function MaterialViewer({ part }: { part: Part }): ReactElement {
  const { task } = useTaskContext();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {getPartMaterial(task, part).map((text, index) => (
        <RichText key={index} text={text} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.md } });
