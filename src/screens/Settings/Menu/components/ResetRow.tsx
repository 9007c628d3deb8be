import { useState, type ReactElement } from 'react';
import { IconTile } from '../../../../components/atoms/IconTile';
import { showToast } from '../../../../components/molecules/AppToast';
import { ListRow } from '../../../../components/molecules/ListRow';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { useLocale } from '../../../../i18n/useLocale';
import { progressReset } from '../../../../store/actions';
import { useAppDispatch } from '../../../../store/hooks';
import { TrashIcon } from '../../../../theme/icons';

export function ResetRow(): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'first' | 'second'>();

  function resetProgress(): void {
    setStep(undefined);
    dispatch(progressReset());
    showToast('success', t('reset.done'));
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={TrashIcon} tone="red" />}
        title={t('reset.action')}
        subtitle={t('reset.hint')}
        onPress={() => setStep('first')}
      />
      {step && (
        <ConfirmDialog
          title={t(`reset.${step}Title`)}
          body={t(`reset.${step}Body`)}
          confirmLabel={t(step === 'first' ? 'common.continue' : 'reset.confirm')}
          isDestructive
          onConfirm={step === 'first' ? () => setStep('second') : resetProgress}
          onCancel={() => setStep(undefined)}
        />
      )}
    </>
  );
}
