import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsColumnNarrowerThan } from '../../hooks/useColumnWidth';
import { ChevronDownIcon, ChevronRightIcon, ChevronUpIcon, type Icon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

/** Below this, the leading and trailing content go above and under the title. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown under the title, such as a row of chips. */
  details?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it, the row is not a control. */
  onPress?(): void;
  /** Set on a row that opens a panel in place. */
  isExpanded?: boolean;
  isDisabled?: boolean;
}

function getChevron(isExpanded: boolean | undefined): Icon {
  if (isExpanded === undefined) {
    return ChevronRightIcon;
  }
  return isExpanded ? ChevronUpIcon : ChevronDownIcon;
}

export function ListRow({
  title,
  subtitle,
  details,
  leading,
  trailing,
  onPress,
  isExpanded,
  isDisabled,
}: ListRowProps): ReactElement {
  const isStacked = useIsColumnNarrowerThan(MIN_SIDE_BY_SIDE_WIDTH);
  const content = (
    <>
      {!isStacked && leading}
      <View style={styles.texts}>
        {isStacked && leading}
        <AppText variant="strong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {details}
        {isStacked && trailing}
      </View>
      {!isStacked && trailing}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-expanded={isExpanded}
      style={styles.row}
    >
      {content}
      <AppIcon icon={getChevron(isExpanded)} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, paddingVertical: 14 },
  texts: { flex: 1, gap: 3 },
});
