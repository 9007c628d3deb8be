import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Disclosure } from '../../../components/molecules/Disclosure';
import { ExternalLink } from '../../../components/molecules/ExternalLink';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { Notice } from '../../../components/organisms/Notice';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useLocale } from '../../../i18n/useLocale';
import { spacing } from '../../../theme/metrics';
import fontLicence from './fontLicence.json';

const SOURCES = [
  { name: 'tasks', addresses: ['www.ylioppilastutkinto.fi', 'github.com/MikaSet/kolleega'] },
  { name: 'summaries', addresses: ['github.com/koiro-svg/yo-tutka'] },
  { name: 'boundaries', addresses: ['github.com/miko-kortelainen/koulutus-info'] },
  { name: 'comparison', addresses: ['opiskeluakatemia.fi/avoin-data'] },
  { name: 'topics', addresses: ['www.oph.fi'] },
  { name: 'maps', addresses: ['www.naturalearthdata.com', 'www.v-dem.net', 'data.worldbank.org'] },
  { name: 'graphics', addresses: ['lucide.dev', 'www.mathjax.org'] },
  { name: 'font', addresses: ['github.com/ateliertriay/bricolage'] },
] as const;

export function SourcesScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <StackScreen title={t('settings.notice')}>
      <ScrollColumn>
        <Notice />
        <RowGroup title={t('sources.title')}>
          {SOURCES.map(({ name, addresses }) => (
            <View key={name} style={styles.source}>
              <AppText variant="strong">{t(`sources.${name}Title`)}</AppText>
              <AppText variant="small" color="textMuted">
                {t(`sources.${name}Body`)}
              </AppText>
              {addresses.map(address => (
                <ExternalLink key={address} label={address} url={`https://${address}`} />
              ))}
            </View>
          ))}
          <Disclosure title={t('sources.fontLicence')}>
            {fontLicence.map(paragraph => (
              <AppText key={paragraph} variant="caption">
                {paragraph}
              </AppText>
            ))}
          </Disclosure>
        </RowGroup>
      </ScrollColumn>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ source: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
