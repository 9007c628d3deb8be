import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { useOpenTab } from '../hooks/useOpenTab';

export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  const openTab = useOpenTab();
  return <ErrorBoundary onRecover={() => openTab('Home')}>{children}</ErrorBoundary>;
}
