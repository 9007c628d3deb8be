import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { layout } from '../../theme/metrics';
import { Chip } from '../atoms/Chip';

/** The "fi" tag, shown if any of `texts` lacks its translation. */
export function FallbackTag({
  texts,
}: {
  texts: ({ isFallback: boolean } | undefined)[];
}): ReactElement | null {
  return texts.some(text => text?.isFallback) ? <FinnishChip /> : null;
}

function FinnishChip(): ReactElement {
  const { t } = useLocale();
  return (
    <View accessible role="note" aria-label={t('common.inFinnish')} style={layout.row}>
      <Chip label="fi" tone="indigo" />
    </View>
  );
}
