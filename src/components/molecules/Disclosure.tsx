import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ListRow } from './ListRow';

interface DisclosureProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A row that mounts its children when opened. */
export function Disclosure({ children, ...rowProps }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow {...rowProps} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && <View style={styles.panel}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm, paddingBottom: spacing.ms } });
