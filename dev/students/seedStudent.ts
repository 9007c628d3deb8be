import { Catalog } from '../../src/modules/content/Catalog';
import { SUBJECT_IDS, type Language } from '../../src/modules/content/types';
import type { Services } from '../../src/services/Services';
import { createStore } from '../../src/store/createStore';
import { selectLatestAttempts } from '../../src/store/selectors';
import { onboardingCompleted, subjectToggled } from '../../src/store/slices/settings';
import { waitUntilSaved } from '../../src/store/thunks/storage';
import { generateHistory, type HistoryProfile } from './sampleHistory';

const SAVE_TIMEOUT_MS = 120000;

const PROFILES: Record<string, HistoryProfile> = {
  onboarded: {
    subjectIds: SUBJECT_IDS,
    dayCount: 0,
    attemptCount: 0,
    answerLength: 0,
    simulationCount: 0,
  },
  busy: {
    subjectIds: ['math-advanced', 'english', 'physics', 'literacy'],
    dayCount: 120,
    attemptCount: 448,
    answerLength: 207,
    simulationCount: 14,
  },
  keen: {
    subjectIds: SUBJECT_IDS,
    dayCount: 180,
    attemptCount: 1000,
    answerLength: 2000,
    simulationCount: 50,
  },
  keen10: {
    subjectIds: SUBJECT_IDS,
    dayCount: 720,
    attemptCount: 10000,
    answerLength: 2000,
    simulationCount: 500,
  },
};

/** Fills an empty storage through the real store. Does nothing if the storage holds any row. */
export async function seedStudent(
  profileName: string,
  services: Services,
  deviceLanguage: Language,
): Promise<void> {
  const profile = PROFILES[profileName];
  if (!profile) {
    throw new Error(
      `Unknown student "${profileName}"; expected one of ${Object.keys(PROFILES).join(', ')}`,
    );
  }
  if ((await services.storage.getAllKeys()).length > 0) {
    return;
  }
  const catalog = new Catalog(services.content.pack);
  const { store } = createStore({ ...services, catalog, deviceLanguage });
  await store.dispatch(waitUntilSaved(SAVE_TIMEOUT_MS));
  profile.subjectIds.forEach(subjectId => store.dispatch(subjectToggled(subjectId)));
  store.dispatch(onboardingCompleted());
  for (const action of generateHistory(profile, catalog, services.clock.now(), () =>
    selectLatestAttempts(store.getState()),
  )) {
    store.dispatch(action);
  }
  await store.dispatch(waitUntilSaved(SAVE_TIMEOUT_MS));
}
