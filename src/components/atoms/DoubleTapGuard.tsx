import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;
const GUARD_SIZE = 40;

interface Point {
  x: number;
  y: number;
}

const LastTapContext = createContext<Point | undefined>(undefined);
export const ReportTapContext = createContext<(point: Point) => void>(() => {});

/**
 * A tap often puts another button under the finger, so debouncing each button is not enough.
 * Instead, an overlay absorbs touches at the tapped point for the length of a double tap.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [lastTap, setLastTap] = useState<Point>();
  useEffect(() => {
    const timer = lastTap && setTimeout(() => setLastTap(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);
  return (
    <ReportTapContext value={setLastTap}>
      <LastTapContext value={lastTap}>
        {children}
        <DoubleTapOverlay />
      </LastTapContext>
    </ReportTapContext>
  );
}

/** A modal is a separate native window, so each one renders its own. */
export function DoubleTapOverlay(): ReactElement {
  const lastTap = useContext(LastTapContext);
  const hostRef = useRef<View>(null);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  return (
    <View
      ref={hostRef}
      style={styles.host}
      onLayout={() =>
        hostRef.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y }))
      }
    >
      {lastTap && (
        <View
          onStartShouldSetResponder={() => true}
          collapsable={false}
          style={[styles.guard, { left: lastTap.x - origin.x, top: lastTap.y - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE, margin: -GUARD_SIZE / 2 },
});
