import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { seedStudent } from '../../dev/students/seedStudent';
import { bundledContent } from '../../generated/pack';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const ReleaseApp = registerComponent.mock.calls[0][1]();

beforeEach(async () => {
  await seedStudent(
    'onboarded',
    { content: bundledContent, storage: AsyncStorage, clock: { now: () => new Date() } },
    'en',
  );
  render(<ReleaseApp />);
  await screen.findByText('Reviews due today', {}, { timeout: 30000 });
});

test('the release draws no ad space', () => {
  expect(screen.queryByLabelText('Advertisement')).toBeNull();
});

test('the release has no purchase rows', async () => {
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText('Reset progress');
  expect(screen.queryByText(/Remove ads|Restore purchase/)).toBeNull();
});
