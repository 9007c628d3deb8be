import { EMPTY_FILTER, groupTasksByTopic } from './taskFilter';

const TOPICS = [
  { id: 'FY3', names: { fi: 'Energia ja lämpö' } },
  { id: 'FY6', names: { fi: 'Sähkö' } },
];
const TASKS = [
  {
    id: 'kettle',
    titles: { fi: 'Vedenkeitin' },
    topicIds: ['FY3', 'FY6'],
    year: 2025,
    session: 'spring',
  },
  { id: 'lamp', titles: { fi: 'LED-lamppu' }, topicIds: ['FY6'], year: 2024, session: 'autumn' },
];
const LATEST_ATTEMPTS = { lamp: { card: { intervalDays: 21 } } };

function listMatches(filter) {
  return groupTasksByTopic(
    TASKS,
    TOPICS,
    { ...EMPTY_FILTER, ...filter },
    LATEST_ATTEMPTS,
    'fi',
  ).flatMap(group => group.matchingTasks.map(task => `${group.topic.id} ${task.id}`));
}

test('a task is listed under each of its topics', () => {
  expect(listMatches({})).toEqual(['FY3 kettle', 'FY6 kettle', 'FY6 lamp']);
});

test.each([
  [{ query: '  led lamppu ' }, ['FY6 lamp']],
  [{ query: 'LÄMPÖ' }, ['FY3 kettle']],
  [{ query: 'fy 3' }, ['FY3 kettle']],
  [{ query: '.*' }, []],
  [{ year: 2024 }, ['FY6 lamp']],
  [{ session: 'autumn' }, ['FY6 lamp']],
  [{ status: 'mastered' }, ['FY6 lamp']],
  [{ status: 'attempted' }, []],
  [{ status: 'new', year: 2024 }, []],
])('the filter %j matches %j', (filter, expected) => {
  expect(listMatches(filter)).toEqual(expected);
});
