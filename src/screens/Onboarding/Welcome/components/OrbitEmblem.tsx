import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppIcon } from '../../../../components/atoms/AppIcon';
import { CapEmblem } from '../../../../components/atoms/CapEmblem';
import { Gradient } from '../../../../components/atoms/Gradient';
import type { SubjectId } from '../../../../modules/content/types';
import { brand } from '../../../../theme/colors';
import { layout, radii, shadows } from '../../../../theme/metrics';
import { SUBJECT_APPEARANCE } from '../../../../theme/subjectAppearance';

const SATELLITES: { subjectId: SubjectId; position: ViewStyle }[] = [
  { subjectId: 'math-advanced', position: { left: '5%', top: '14%' } },
  { subjectId: 'physics', position: { right: '7%', top: '10%' } },
  { subjectId: 'history', position: { left: '2%', bottom: '17%' } },
  { subjectId: 'biology', position: { right: 0, bottom: '21%' } },
];

export function OrbitEmblem({ size }: { size: number }): ReactElement {
  return (
    <View style={[layout.center, styles.outerRing, { width: size, height: size }]}>
      <View style={[layout.center, styles.innerRing]}>
        <View style={[layout.center, styles.disc]}>
          <Gradient colors={brand.limeGradient} direction="down" borderRadius={radii.pill} />
          <CapEmblem size={size * 0.38} />
        </View>
      </View>
      {SATELLITES.map(({ subjectId, position }) => (
        <View key={subjectId} style={[layout.center, styles.satellite, position]}>
          <AppIcon icon={SUBJECT_APPEARANCE[subjectId].icon} size="large" color="limeLight" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outerRing: { borderRadius: radii.pill, backgroundColor: `${brand.indigo}29` },
  innerRing: {
    width: '78%',
    height: '78%',
    borderRadius: radii.pill,
    backgroundColor: `${brand.indigo}47`,
  },
  disc: { width: '70%', height: '70%', borderRadius: radii.pill, boxShadow: shadows.glow },
  satellite: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: brand.indigo,
  },
});
