import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppIcon } from '../../../../components/atoms/AppIcon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { Select } from '../../../../components/organisms/Select';
import { useLocale } from '../../../../i18n/useLocale';
import { SESSIONS } from '../../../../modules/content/types';
import { TASK_STATUSES } from '../../../../modules/progress/completion';
import type { TaskFilter } from '../../../../modules/progress/taskFilter';
import { SearchIcon, XIcon } from '../../../../theme/icons';
import { layout, radii, spacing, TOUCH_TARGET } from '../../../../theme/metrics';
import { fonts } from '../../../../theme/typography';
import { createThemedStyles, usePalette } from '../../../../theme/useTheme';

interface FilterBarProps {
  filter: TaskFilter;
  years: number[];
  onChange(filter: TaskFilter): void;
}

export function FilterBar({ filter, years, onChange }: FilterBarProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={layout.stack}>
      <View style={[layout.row, styles.search]}>
        <AppIcon icon={SearchIcon} color="textMuted" />
        <TextInput
          role="searchbox"
          aria-label={t('subject.search')}
          placeholder={t('subject.search')}
          placeholderTextColor={palette.textMuted}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
          style={styles.input}
        />
        {filter.query !== '' && (
          <IconButton
            icon={XIcon}
            label={t('subject.clearSearch')}
            onPress={() => onChange({ ...filter, query: '' })}
          />
        )}
      </View>
      <SegmentedControl
        label={t('subject.status')}
        options={[undefined, ...TASK_STATUSES].map(value => ({
          value,
          label: t(`subject.statusFilter.${value ?? 'all'}`),
        }))}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <View style={layout.wrap}>
        <Select
          label={t('subject.year')}
          options={[undefined, ...years].map(value => ({
            value,
            label: value ? String(value) : t('subject.allYears'),
          }))}
          value={filter.year}
          onChange={year => onChange({ ...filter, year })}
        />
        <Select
          label={t('subject.session')}
          options={[undefined, ...SESSIONS].map(value => ({
            value,
            label: t(value ? `common.${value}` : 'subject.allSessions'),
          }))}
          value={filter.session}
          onChange={session => onChange({ ...filter, session })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  search: {
    paddingLeft: spacing.ms,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: palette.text,
  },
}));
