import { useState, type ReactElement } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { ActiveRunRow } from '../../../../components/organisms/ActiveRunRow';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { useLocale } from '../../../../i18n/useLocale';
import type { Run } from '../../../../modules/records/schemas';
import { useAppDispatch } from '../../../../store/hooks';
import { runAbandoned } from '../../../../store/slices/work';
import { TrashIcon } from '../../../../theme/icons';

export function UnfinishedRun({ run }: { run: Run }): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <SectionHeading title={t('simulation.unfinished')} />
      <AppText variant="small" color="textMuted">
        {t('simulation.unfinishedBody')}
      </AppText>
      <ActiveRunRow run={run} />
      <Button
        label={t('simulation.delete')}
        icon={TrashIcon}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('simulation.deleteTitle')}
          body={t('simulation.deleteBody')}
          confirmLabel={t('simulation.deleteConfirm')}
          isDestructive
          onConfirm={() => dispatch(runAbandoned(run.id))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
