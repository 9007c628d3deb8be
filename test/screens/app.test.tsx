import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { Controls } from '../../dev/fakes/controls';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createSmallPack } from '../../dev/smallPack';
import { seedStudent } from '../../dev/students/seedStudent';
import { bundledContent } from '../../generated/pack';
import { App } from '../../src/App';
import { FakeStorage } from '../support/FakeStorage';

// These run the phones' code paths: React Native's own components and the bundled pack.

jest.useFakeTimers({ advanceTimers: true });
const user = userEvent.setup();
const WAIT = { timeout: 30000 };

async function launchApp({ student = 'onboarded' } = {}) {
  const content = {
    ...bundledContent,
    pack: createSmallPack(bundledContent.pack),
    loadPaper: jest.fn(bundledContent.loadPaper),
  };
  const services = { ...createFakeServices(new Controls()), content, storage: new FakeStorage() };
  if (student) {
    await seedStudent(student, services, 'en');
  }
  render(<App services={services} />);
  return services;
}

const findText = text => screen.findByText(text, {}, WAIT);
const pressControl = async (name, role = 'button') =>
  user.press(await screen.findByRole(role, { name }, WAIT));

async function openPhysicsTask() {
  await pressControl(/Physics/);
  await pressControl(/Force and motion/);
  await pressControl(/^4\. /);
  await screen.findByLabelText('Answer 4.2', {}, WAIT);
}

async function startHistoryRun() {
  await pressControl('Simulation', 'tab');
  await pressControl('History', 'radio');
  await pressControl('Start simulation');
  await findText('Submit');
}

test('onboarding leads to Home', async () => {
  await launchApp({ student: null });
  await pressControl('Continue');
  await pressControl('Physics', 'checkbox');
  await pressControl('Continue');
  await pressControl('Start practising');
  expect(await findText('Reviews due today')).toBeOnTheScreen();
});

test('start-up loads no paper', async () => {
  const { content } = await launchApp();
  await findText('Reviews due today');
  expect(content.loadPaper).not.toHaveBeenCalled();
});

test('opening a task loads its paper in the language in use alone', async () => {
  const { content } = await launchApp();
  await openPhysicsTask();
  expect(content.loadPaper.mock.calls).toEqual([['physics-2025-spring', 'en']]);
});

test('a task can be explained, scored and rated', async () => {
  await launchApp();
  await openPhysicsTask();
  await pressControl('Show explanation');
  await pressControl('Increase: Whole task');
  await pressControl(/^Hard/);
  expect(await findText(/^Returns on/)).toBeOnTheScreen();
});

test('the task footer gives its room to the keyboard', async () => {
  await launchApp();
  await openPhysicsTask();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  const footerButton = screen.queryByText('Show explanation');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(footerButton).toBeNull();
});

test('Review without cards invites practice', async () => {
  await launchApp();
  await pressControl(/Reviews due today/);
  expect(await findText('Review starts with your first task')).toBeOnTheScreen();
});

test('a run warns that the clock kept running in the background', async () => {
  await launchApp();
  await startHistoryRun();
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(await findText(/The clock kept running/)).toBeOnTheScreen();
});

test('the result is saved before the interstitial is shown', async () => {
  const { ads, storage } = await launchApp();
  const historyKeyCounts = [];
  ads.showInterstitial = async () => historyKeyCounts.push(storage.findKeys('history').length);
  await startHistoryRun();
  await pressControl('Submit');
  await pressControl('Submit answers');
  await pressControl('Give the blank ones 0');
  await pressControl('Finish');
  await findText('Points lost by topic');
  await waitFor(() => expect(historyKeyCounts).toEqual([1]), WAIT);
});

test.each([
  ['Reference', /Exam dates/, /Exams start at/],
  ['Reference', /Grade boundaries/, 'How the boundaries have moved'],
  ['Reference', /Past papers/, 'Autumn 2025'],
  ['Reference', /Exam structures/, 'Section B1: 3 of 4.'],
  ['Settings', /Notice and sources/, 'An independent app'],
])('%s opens %s', async (tabName, rowName, expectedText) => {
  await launchApp();
  await pressControl(tabName, 'tab');
  await pressControl(rowName);
  expect(await findText(expectedText)).toBeOnTheScreen();
});
