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

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    languageChanged(settings, { payload }: PayloadAction<Language>): void {
      settings.language = payload;
    },
    subjectToggled(settings, { payload }: PayloadAction<SubjectId>): void {
      const isSelected = (id: SubjectId): boolean => settings.subjectIds.includes(id);
      const subjectIds = SUBJECT_IDS.filter(id => (id === payload ? !isSelected(id) : isSelected(id)));
      if (subjectIds.length > 0 || !settings.onboarded) {
        settings.subjectIds = subjectIds;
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
