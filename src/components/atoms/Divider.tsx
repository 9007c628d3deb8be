import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

/** Stacks its children with a line between each two. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  line: { height: 1, backgroundColor: palette.border },
}));
