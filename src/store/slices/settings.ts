import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SUBJECT_IDS, type Language, type SubjectId } from '../../modules/content/types';
import type { Settings } from '../../modules/records/schemas';
import { progressReset } from '../actions';

export const DEFAULT_SETTINGS: Settings = {
  language: 'fi',
  subjectIds: [],
  adsRemoved: false,
  onboarded: false,
  dismissedFaultKeys: [],
};

/** After onboarding, the last subject cannot be dropped. */
export function isLastSubject({ onboarded, subjectIds }: Settings, subjectId: SubjectId): boolean {
  return onboarded && subjectIds.length === 1 && subjectIds[0] === subjectId;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    languageChanged(settings, { payload }: PayloadAction<Language>): void {
      settings.language = payload;
    },
    subjectToggled(settings, { payload }: PayloadAction<SubjectId>): void {
      const isSelected = (id: SubjectId): boolean => settings.subjectIds.includes(id);
      if (!isLastSubject(settings, payload)) {
        settings.subjectIds = SUBJECT_IDS.filter(id =>
          id === payload ? !isSelected(id) : isSelected(id),
        );
      }
    },
    onboardingCompleted(settings): void {
      settings.onboarded = settings.subjectIds.length > 0;
    },
    adsRemoved(settings): void {
      settings.adsRemoved = true;
    },
    faultsDismissed(settings, { payload: rowKeys }: PayloadAction<string[]>): void {
      settings.dismissedFaultKeys = rowKeys;
    },
  },
  extraReducers: builder => {
    builder.addCase(progressReset, settings => {
      settings.dismissedFaultKeys = [];
    });
  },
});

export const { languageChanged, subjectToggled, onboardingCompleted, adsRemoved, faultsDismissed } =
  settingsSlice.actions;
