import type { ReactElement } from 'react';
import type { Persistor } from 'redux-persist';
import { StorageNotice } from './components/organisms/StorageNotice';
import { AdsContext, useAvailableAdService } from './hooks/useAds';
import { useBackgroundWork } from './hooks/useBackgroundWork';
import { RootNavigator } from './navigation/RootNavigator';

interface AppContentProps {
  persistor: Persistor;
  onReload(): void;
}

/** A constant element, so that a change of connectivity does not re-render the navigator. */
const NAVIGATOR = <RootNavigator />;

/** The app once its stored state has loaded. */
export function AppContent({ persistor, onReload }: AppContentProps): ReactElement {
  useBackgroundWork(persistor);
  return (
    <AdsContext value={useAvailableAdService()}>
      <StorageNotice onReload={onReload}>{NAVIGATOR}</StorageNotice>
    </AdsContext>
  );
}
