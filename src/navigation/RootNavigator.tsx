import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { OnboardingNoticeScreen } from '../screens/Onboarding/Notice';
import { OnboardingSubjectsScreen } from '../screens/Onboarding/Subjects';
import { WelcomeScreen } from '../screens/Onboarding/Welcome';
import { ReviewScreen } from '../screens/Practice/Review';
import { SubjectScreen } from '../screens/Practice/Subject';
import { TaskScreen } from '../screens/Practice/Task';
import { BoundariesScreen } from '../screens/Reference/Boundaries';
import { ExamDatesScreen } from '../screens/Reference/ExamDates';
import { PaperScreen } from '../screens/Reference/Paper';
import { PapersScreen } from '../screens/Reference/Papers';
import { StructuresScreen } from '../screens/Reference/Structures';
import { SourcesScreen } from '../screens/Settings/Sources';
import { SubjectsScreen } from '../screens/Settings/Subjects';
import { ResultScreen } from '../screens/Simulation/Result';
import { SimulationRunScreen } from '../screens/Simulation/Run';
import { useAppSelector } from '../store/hooks';
import { useIsDarkTheme, usePalette } from '../theme/useTheme';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(state => state.settings.onboarded);
  const colors = { ...DefaultTheme.colors, background: usePalette().page };
  const theme = { ...DefaultTheme, dark: useIsDarkTheme(), colors };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isOnboarded ? (
          <Stack.Group screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Subject" component={SubjectScreen} />
            <Stack.Screen name="Task" component={TaskScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="SimulationRun" component={SimulationRunScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="ExamDates" component={ExamDatesScreen} />
            <Stack.Screen name="Boundaries" component={BoundariesScreen} />
            <Stack.Screen name="Papers" component={PapersScreen} />
            <Stack.Screen name="Paper" component={PaperScreen} />
            <Stack.Screen name="Structures" component={StructuresScreen} />
            <Stack.Screen name="Subjects" component={SubjectsScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="OnboardingSubjects" component={OnboardingSubjectsScreen} />
            <Stack.Screen name="OnboardingNotice" component={OnboardingNoticeScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
