import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactElement } from 'react';
import { DevSettings, Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { Button } from '../../src/components/atoms/Button';
import type { ContentSource } from '../../src/services/ContentSource';
import { layout } from '../../src/theme/metrics';
import { DevPanel } from '../DevPanel';
import { Controls } from '../fakes/controls';
import { FakeInterstitial } from '../fakes/fakeAds';
import { createFakeServices } from '../fakes/fakeServices';

const controls = new Controls();

/** The app of a phone's debug build. React Native's developer menu opens the dev panel. */
export function DevApp({ content }: { content: ContentSource }): ReactElement {
  const [services] = useState(() => ({
    ...createFakeServices(controls),
    content,
    storage: AsyncStorage,
  }));
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => DevSettings.addMenuItem('Dev panel', () => setIsPanelOpen(true)), []);

  return (
    <>
      <App services={services} />
      <FakeInterstitial controls={controls} />
      <Modal visible={isPanelOpen} onRequestClose={() => setIsPanelOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={layout.fill}>
            <DevPanel
              controls={controls}
              clock={services.clock}
              onReinstall={() => void AsyncStorage.clear().then(() => DevSettings.reload())}
            />
            <Button label="Close" onPress={() => setIsPanelOpen(false)} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}
