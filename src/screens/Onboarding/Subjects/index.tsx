import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { SubjectChecklist } from '../../../components/organisms/SubjectChecklist';
import { useLocale } from '../../../i18n/useLocale';
import type { StackProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectSubjectIds } from '../../../store/selectors';
import { OnboardingFrame } from '../components/OnboardingFrame';

export function OnboardingSubjectsScreen({
  navigation,
}: StackProps<'OnboardingSubjects'>): ReactElement {
  const { t } = useLocale();
  const subjectIds = useAppSelector(selectSubjectIds);
  return (
    <OnboardingFrame
      step="OnboardingSubjects"
      title={t('onboarding.subjectsTitle')}
      footer={
        <Button
          label={t('common.continue')}
          variant="glowing"
          isDisabled={subjectIds.length === 0}
          onPress={() => navigation.navigate('OnboardingNotice')}
        />
      }
    >
      <AppText color="onNavyMuted">{t('onboarding.subjectsHint')}</AppText>
      <SubjectChecklist />
    </OnboardingFrame>
  );
}
