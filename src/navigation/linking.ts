import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** The address of each screen. The phone projects register no URL scheme. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      OnboardingSubjects: 'welcome/subjects',
      OnboardingNotice: 'welcome/notice',
      Tabs: {
        screens: {
          Home: '',
          Practice: 'practice',
          SimulationSetup: 'simulation',
          Reference: 'reference',
          Settings: 'settings',
        },
      },
      Subject: 'subject/:subjectId',
      Task: 'task/:taskId',
      Review: 'review',
      SimulationRun: 'simulation/run',
      Result: 'result/:simulationId',
      ExamDates: 'reference/dates',
      Boundaries: 'reference/boundaries',
      Papers: 'reference/papers',
      Paper: 'paper/:paperId',
      Structures: 'reference/structures',
      Subjects: 'settings/subjects',
      Sources: 'settings/sources',
    },
  },
};
