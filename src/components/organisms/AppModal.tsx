import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { brand } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';
import { DoubleTapOverlay } from '../atoms/DoubleTapGuard';

const FADE_MS = 150;
const DIALOG_MAX_WIDTH = 420;

interface AppModalProps extends PropsWithChildren {
  label: string;
  placement: 'center' | 'bottom';
  onClose(): void;
}

/**
 * Visible while mounted. iOS cannot present two sibling modals, so a flow with several steps
 * changes the children of one.
 */
export function AppModal({ label, placement, onClose, children }: AppModalProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const columnWidth = useColumnWidth();
  const fadeMs = useReducedMotion() ? 1 : FADE_MS;
  const frame =
    placement === 'center'
      ? {
          width: Math.min(DIALOG_MAX_WIDTH, columnWidth - 2 * spacing.md),
          marginBottom: insets.bottom + spacing.lg,
        }
      : { width: columnWidth, paddingBottom: insets.bottom };
  return (
    <Modal
      isVisible
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={fadeMs}
      backdropTransitionInTiming={fadeMs}
      backdropColor={brand.scrim}
      backdropOpacity={0.6}
      statusBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, styles[`${placement}Modal`]]}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          styles[`${placement}Panel`],
          frame,
          {
            marginTop: insets.top + spacing.lg,
            backgroundColor: palette.card,
            borderColor: palette.border,
          },
        ]}
      >
        {children}
      </View>
      <DoubleTapOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, alignItems: 'center' },
  centerModal: { justifyContent: 'center' },
  bottomModal: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, overflow: 'hidden' },
  centerPanel: { borderWidth: 1, borderRadius: radii.sheet },
  bottomPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
