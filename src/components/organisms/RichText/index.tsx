import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Markdown, { AstRenderer } from 'react-native-markdown-display';
import { markdownParser } from '../../../modules/content/markdownParser';
import type { LocalizedMarkdown } from '../../../modules/content/types';
import { layout } from '../../../theme/metrics';
import { FontSizeContext } from './contexts';
import { RENDER_RULES } from './renderRules';

const renderer = new AstRenderer(RENDER_RULES, {});

interface RichTextProps {
  text: LocalizedMarkdown;
  size?: 'reading' | 'compact';
  /** Renders only the first blocks. */
  blockLimit?: number;
}

/** Task content. A student's own text never goes through it. */
export const RichText = memo(function RichText({
  text,
  size = 'reading',
  blockLimit,
}: RichTextProps): ReactElement {
  return (
    <View style={[layout.stack, layout.shrink]}>
      <FontSizeContext value={size}>
        {text.blocks.slice(0, blockLimit).map((block, index) => (
          <Markdown key={index} renderer={renderer} markdownit={markdownParser}>
            {block}
          </Markdown>
        ))}
      </FontSizeContext>
    </View>
  );
});
