import type { ReactElement } from 'react';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useLocale } from '../../i18n/useLocale';
import { LANGUAGES } from '../../modules/content/types';
import { useAppDispatch } from '../../store/hooks';
import { languageChanged } from '../../store/slices/settings';
import { SegmentedControl } from '../molecules/SegmentedControl';

const OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker({ variant }: { variant?: 'plain' | 'onNavy' }): ReactElement {
  const { t, language } = useLocale();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('settings.language')}
      variant={variant}
      options={OPTIONS}
      value={language}
      onChange={value => dispatch(languageChanged(value))}
    />
  );
}
