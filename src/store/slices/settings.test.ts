import { progressReset } from '../actions';
import { DEFAULT_SETTINGS, onboardingCompleted, settingsSlice, subjectToggled } from './settings';

const SETTINGS = {
  ...DEFAULT_SETTINGS,
  language: 'sv',
  subjectIds: ['physics'],
  onboarded: true,
  adsRemoved: true,
};

test('the last subject cannot be dropped', () => {
  expect(settingsSlice.reducer(SETTINGS, subjectToggled('physics')).subjectIds).toEqual([
    'physics',
  ]);
});

test('onboarding needs a subject', () => {
  expect(settingsSlice.reducer(DEFAULT_SETTINGS, onboardingCompleted()).onboarded).toBe(false);
});

test('reset keeps the settings and the purchase', () => {
  expect(settingsSlice.reducer(SETTINGS, progressReset())).toEqual(SETTINGS);
});
