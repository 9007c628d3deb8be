import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../../../components/atoms/IconTile';
import { showToast } from '../../../../components/molecules/AppToast';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useLocale } from '../../../../i18n/useLocale';
import type { BillingService } from '../../../../services/BillingService';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { purchaseAdRemoval, restorePurchase } from '../../../../store/thunks/purchase';
import { BadgeCheckIcon, RotateCcwIcon, SparklesIcon } from '../../../../theme/icons';
import { usePalette } from '../../../../theme/useTheme';

const REQUESTS = [
  { name: 'remove', createThunk: purchaseAdRemoval, icon: SparklesIcon, tone: 'lime' },
  { name: 'restore', createThunk: restorePurchase, icon: RotateCcwIcon, tone: 'neutral' },
] as const;
type StoreRequest = (typeof REQUESTS)[number];

const TOASTS = {
  success: { type: 'success', messageKey: 'purchase.removed' },
  nothingToRestore: { type: 'info', messageKey: 'purchase.nothingToRestore' },
  error: { type: 'error', messageKey: 'purchase.storeError' },
} as const;

export function PurchaseRows({ billing }: { billing: BillingService }): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const areAdsRemoved = useAppSelector(state => state.settings.adsRemoved);
  const [pendingRequest, setPendingRequest] = useState<StoreRequest>();

  async function sendRequest(request: StoreRequest): Promise<void> {
    setPendingRequest(request);
    const outcome = await dispatch(request.createThunk(billing));
    setPendingRequest(undefined);
    if (outcome !== 'cancelled') {
      showToast(TOASTS[outcome].type, t(TOASTS[outcome].messageKey));
    }
  }

  return (
    <RowGroup title={t('purchase.title')}>
      {areAdsRemoved ? (
        <ListRow
          leading={<IconTile icon={BadgeCheckIcon} tone="lime" />}
          title={t('purchase.removed')}
          subtitle={t('purchase.thanks')}
        />
      ) : (
        REQUESTS.map(request => (
          <ListRow
            key={request.name}
            leading={<IconTile icon={request.icon} tone={request.tone} />}
            title={t(`purchase.${request.name}`)}
            subtitle={t(`purchase.${request.name}Hint`)}
            trailing={
              request === pendingRequest && (
                <ActivityIndicator color={palette.primary} aria-label={t('common.loading')} />
              )
            }
            isDisabled={pendingRequest !== undefined}
            onPress={() => void sendRequest(request)}
          />
        ))
      )}
    </RowGroup>
  );
}
