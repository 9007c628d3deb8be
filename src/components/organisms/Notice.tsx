import type { ReactElement } from 'react';
import { useLocale } from '../../i18n/useLocale';
import { FileTextIcon, ShieldCheckIcon, SparklesIcon } from '../../theme/icons';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { SectionHeading } from '../molecules/SectionHeading';

const STATEMENTS = [
  { name: 'independent', icon: ShieldCheckIcon },
  { name: 'source', icon: FileTextIcon },
  { name: 'model', icon: SparklesIcon },
] as const;

/** The non-affiliation and source notice. */
export function Notice(): ReactElement[] {
  const { t } = useLocale();
  return STATEMENTS.map(({ name, icon }) => (
    <Card key={name}>
      <SectionHeading title={t(`notice.${name}Title`)} icon={icon} />
      <AppText>{t(`notice.${name}Body`)}</AppText>
    </Card>
  ));
}
