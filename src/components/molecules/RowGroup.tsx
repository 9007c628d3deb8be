import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from '../atoms/Card';
import { DividedList } from '../atoms/Divider';
import { SectionHeading } from './SectionHeading';

/** A card of rows under an optional heading. Renders nothing without rows. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement | null {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <View style={title !== undefined && styles.titled}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card variant="list">
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ titled: { gap: spacing.ms, paddingTop: spacing.sm } });
