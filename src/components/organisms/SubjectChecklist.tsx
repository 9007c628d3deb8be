import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useLocale } from '../../i18n/useLocale';
import type { SubjectId } from '../../modules/content/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isLastSubject, subjectToggled } from '../../store/slices/settings';
import { spacing } from '../../theme/metrics';
import { SUBJECT_APPEARANCE } from '../../theme/subjectAppearance';
import { AppText } from '../atoms/AppText';
import { IconTile } from '../atoms/IconTile';
import { SelectionMark } from '../atoms/SelectionMark';
import { Touchable } from '../atoms/Touchable';
import { showToast } from '../molecules/AppToast';
import { RowGroup } from '../molecules/RowGroup';

export function SubjectChecklist(): ReactElement {
  const { t, language } = useLocale();
  const { subjects } = useEnvironment().catalog.pack;
  const settings = useAppSelector(state => state.settings);
  const dispatch = useAppDispatch();

  function toggleSubject(subjectId: SubjectId): void {
    if (isLastSubject(settings, subjectId)) {
      showToast('info', t('settings.lastSubject'));
    } else {
      dispatch(subjectToggled(subjectId));
    }
  }

  return (
    <RowGroup>
      {subjects.map(({ id, names }) => (
        <Touchable
          key={id}
          role="checkbox"
          aria-checked={settings.subjectIds.includes(id)}
          style={styles.row}
          onPress={() => toggleSubject(id)}
        >
          <IconTile {...SUBJECT_APPEARANCE[id]} />
          <AppText variant="strong" sizing="fill">
            {names[language]}
          </AppText>
          <SelectionMark shape="checkbox" isSelected={settings.subjectIds.includes(id)} />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, paddingVertical: spacing.sm },
});
