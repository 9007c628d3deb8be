import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import { AppText } from '../../../atoms/AppText';

/** Shows `text` exactly as typed: never as Markdown or TeX. */
export function AnswerQuote({ label, text }: { label: string; text?: string }): ReactElement {
  return (
    <View style={useStyles().quote}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {text !== undefined && <AppText selectable>{text}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  quote: { padding: spacing.ms, borderRadius: radii.button, backgroundColor: palette.fill },
}));
