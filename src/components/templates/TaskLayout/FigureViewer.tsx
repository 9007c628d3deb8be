import { useState, type ReactElement } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { useLocale } from '../../../i18n/useLocale';
import { brand } from '../../../theme/colors';
import { ZoomInIcon, ZoomOutIcon } from '../../../theme/icons';
import { spacing } from '../../../theme/metrics';
import { AppText } from '../../atoms/AppText';
import { Divider } from '../../atoms/Divider';
import { IconButton } from '../../atoms/IconButton';
import { SideScroller } from '../../atoms/SideScroller';
import type { DescribedFigure } from '../../organisms/RichText/contexts';
import { FigureImage } from '../../organisms/RichText/Figure';

const ZOOM = { min: 100, max: 300, step: 50 };
/** Android draws an SVG into one bitmap, and crashes on a bitmap over 100 MB. */
const MAX_PIXEL_COUNT = 20_000_000;

export function FigureViewer({ figure, description }: DescribedFigure): ReactElement {
  const { t } = useLocale();
  const [zoom, setZoom] = useState(ZOOM.min);
  const columnWidth = useColumnWidth();
  const width = (columnWidth * zoom) / 100;
  const maxWidth = Math.sqrt((MAX_PIXEL_COUNT * figure.width) / figure.height) / PixelRatio.get();
  const maxZoom = Math.min(ZOOM.max, (100 * maxWidth) / columnWidth);
  const { height } = useSafeAreaFrame();
  return (
    <>
      <ScrollView style={[styles.canvas, { height }]} contentContainerStyle={styles.canvasContent}>
        <SideScroller>
          <View accessible role="img" aria-label={description} style={[styles.figure, { width }]}>
            <FigureImage figure={figure} />
          </View>
        </SideScroller>
      </ScrollView>
      <Divider />
      <View style={styles.controls}>
        <IconButton
          icon={ZoomOutIcon}
          label={t('task.zoomOut')}
          variant="filled"
          isRepeatable
          onPress={zoom > ZOOM.min ? () => setZoom(zoom - ZOOM.step) : undefined}
        />
        <AppText variant="strong" isTabular>
          {t('common.percentage', { value: zoom })}
        </AppText>
        <IconButton
          icon={ZoomInIcon}
          label={t('task.zoomIn')}
          variant="filled"
          isRepeatable
          onPress={zoom + ZOOM.step <= maxZoom ? () => setZoom(zoom + ZOOM.step) : undefined}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: brand.white },
  canvasContent: { flexGrow: 1, justifyContent: 'center' },
  figure: { padding: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.ms,
  },
});
