import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { brand } from '../../../theme/colors';
import { layout, spacing } from '../../../theme/metrics';
import { fonts } from '../../../theme/typography';
import { createThemedStyles } from '../../../theme/useTheme';
import { SideScroller } from '../../atoms/SideScroller';
import { Paragraph } from './Paragraph';

export function ListItem({
  marker,
  children,
}: PropsWithChildren<{ marker: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.listItem}>
      <View style={styles.marker}>
        <Paragraph isBold>{marker}</Paragraph>
      </View>
      <View style={[layout.fill, layout.stackTight]}>{children}</View>
    </View>
  );
}

export function Quote({ children }: PropsWithChildren): ReactElement {
  return <View style={[layout.stackTight, useStyles().quote]}>{children}</View>;
}

export function Code({ code }: { code: string }): ReactElement {
  return (
    <Text testID="code" style={useStyles().code}>
      {code}
    </Text>
  );
}

export function CodeBlock({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <SideScroller>
      <View style={styles.codeBlock}>
        <Code code={code.trimEnd()} />
      </View>
    </SideScroller>
  );
}

const useStyles = createThemedStyles(palette => ({
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: 16 },
  quote: { paddingLeft: spacing.ms, borderLeftWidth: 3, borderColor: brand.lime },
  code: {
    fontFamily: fonts.monospace,
    fontSize: 14,
    color: palette.text,
    backgroundColor: palette.fill,
  },
  codeBlock: {
    flexGrow: 1,
    padding: spacing.ms,
    borderRadius: spacing.sm,
    backgroundColor: palette.fill,
  },
}));
