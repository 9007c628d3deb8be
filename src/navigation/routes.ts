import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Practice: undefined;
  SimulationSetup: undefined;
  Reference: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  OnboardingSubjects: undefined;
  OnboardingNotice: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Subject: { subjectId: string };
  Task: { taskId: string };
  Review: { taskId?: string } | undefined;
  SimulationRun: undefined;
  Result: { simulationId: string };
  ExamDates: undefined;
  Boundaries: undefined;
  Papers: undefined;
  Paper: { paperId: string };
  Structures: undefined;
  Subjects: undefined;
  Sources: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
