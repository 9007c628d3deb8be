import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { i18n } from '../../src/i18n';
import { pickLanguage } from '../../src/i18n/languages';
import type { ContentPack, Language } from '../../src/modules/content/types';
import { DevPanel } from '../DevPanel';
import { Controls } from '../fakes/controls';
import { FakeInterstitial } from '../fakes/fakeAds';
import { createFakeServices } from '../fakes/fakeServices';
import { seedStudent } from '../students/seedStudent';
import { downloadLanguage, loadServedContent } from './servedContent';
import { applyTextScale } from './textScale';

const CONTROLS_KEY = 'dev-controls';
const DOWNLOAD_DELAY_MS = 500;

function createPersistentControls(): Controls {
  const controls = new Controls(JSON.parse(localStorage.getItem(CONTROLS_KEY) ?? '{}'));
  controls.subscribe(() => localStorage.setItem(CONTROLS_KEY, JSON.stringify(controls.values)));
  return controls;
}

/** Keeps `<html lang>` and the downloaded papers in step with the interface language. */
function followLanguage(pack: ContentPack): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function handleChange(): void {
    document.documentElement.lang = i18n.language;
    clearTimeout(timer);
    timer = setTimeout(
      () => void downloadLanguage(pack, i18n.language as Language),
      DOWNLOAD_DELAY_MS,
    );
  }
  i18n.on('languageChanged', handleChange);
  handleChange();
}

async function startApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  history.replaceState(history.state, '', location.pathname);
  const controls = createPersistentControls();
  const storage = createAsyncStorage('valkolakki');
  // Kept for the tab, because navigation drops the query and a reload must not change the pack.
  for (const name of ['pack', 'text'].filter(parameter => query.has(parameter))) {
    sessionStorage.setItem(name, query.get(name) ?? '');
  }
  const content = await loadServedContent(sessionStorage.getItem('pack') === 'small');
  const services = { ...createFakeServices(controls), content, storage };

  const studentName = query.get('student');
  if (studentName) {
    await seedStudent(studentName, services, pickLanguage(navigator.languages));
  }
  const textPercentage = Number(sessionStorage.getItem('text'));
  if (textPercentage) {
    applyTextScale(textPercentage / 100);
  }
  followLanguage(content.pack);

  createRoot(document.getElementById('app') as HTMLElement).render(
    <>
      <App services={services} />
      <FakeInterstitial controls={controls} />
    </>,
  );
  createRoot(document.getElementById('panel') as HTMLElement).render(
    <DevPanel
      controls={controls}
      clock={services.clock}
      onReinstall={() => void storage.clear().then(() => location.assign('/'))}
    />,
  );
}

startApp().catch((error: unknown) => {
  document.body.textContent = String(error);
});
