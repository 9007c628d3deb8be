import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { SvgXml } from 'react-native-svg';
import { useLocale } from '../../../i18n/useLocale';
import type { Figure } from '../../../modules/content/types';
import { brand } from '../../../theme/colors';
import { MaximizeIcon } from '../../../theme/icons';
import { radii, spacing } from '../../../theme/metrics';

import { createThemedStyles } from '../../../theme/useTheme';
import { AppIcon } from '../../atoms/AppIcon';
import { Touchable } from '../../atoms/Touchable';
import { getSpokenText } from './astText';
import { useRichTextResources } from './contexts';

const MAX_INLINE_WIDTH = 440;

/** Fills the width of its parent. */
export const FigureImage = memo(function FigureImage({ figure }: { figure: Figure }): ReactElement {
  return (
    <View aria-hidden style={[useStyles().image, { aspectRatio: figure.width / figure.height }]}>
      <SvgXml xml={figure.xml} width="100%" height="100%" />
    </View>
  );
});

export function InlineFigure({ node }: { node: ASTNode }): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const { assets, formulas, openFigure } = useRichTextResources();
  const figure = assets[String(node.attributes.src)];
  const description = getSpokenText(node, formulas);
  if (!figure) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('task.enlargeFigure', { description })}
      style={styles.frame}
      onPress={() => openFigure({ figure, description })}
    >
      <AppIcon icon={MaximizeIcon} size="small" color="navy" />
      <FigureImage figure={figure} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  image: { width: '100%', pointerEvents: 'none' },
  frame: {
    width: '100%',
    maxWidth: MAX_INLINE_WIDTH,
    alignSelf: 'center',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: brand.white,
  },
}));
