import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import type { Subject, SubjectId } from '../../modules/content/types';
import { layout } from '../../theme/metrics';
import { Select } from './Select';

interface SubjectSelectProps {
  subjects: Subject[];
  value: Subject;
  onChange(subjectId: SubjectId): void;
}

export function SubjectSelect({ subjects, value, onChange }: SubjectSelectProps): ReactElement {
  const { t, language } = useLocale();
  const options = subjects.map(({ id, names }) => ({ value: id, label: names[language] }));
  return (
    <View style={layout.wrap}>
      <Select
        label={t('simulation.subject')}
        options={options}
        value={value.id}
        onChange={onChange}
      />
    </View>
  );
}
