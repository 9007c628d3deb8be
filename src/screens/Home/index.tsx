import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CapEmblem } from '../../components/atoms/CapEmblem';
import { TabScreen } from '../../components/templates/TabScreen';
import { useLocale } from '../../i18n/useLocale';
import { brand } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AdBanner } from './components/AdBanner';
import { ContinueCard } from './components/ContinueCard';
import { ReviewCard } from './components/ReviewCard';
import { SubjectGrid } from './components/SubjectGrid';

export function HomeScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <TabScreen
      title={t('common.appName')}
      emblem={
        <View style={styles.emblem}>
          <CapEmblem size={28} />
        </View>
      }
      footer={<AdBanner />}
    >
      <ReviewCard />
      <ContinueCard />
      <SubjectGrid />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  emblem: { padding: spacing.xs, borderRadius: 10, backgroundColor: brand.lime },
});
