import fc from 'fast-check';
import { catalog } from '../../../test/support/tasks';
import { SUBJECT_IDS } from '../content/types';
import { SIMULATION_LENGTHS } from '../records/schemas';
import { sumBy } from '../math';
import { drawTasks } from './draw';
import { getTaskCount, planSimulation } from './plan';

const planSubject = (subjectId, minutes) =>
  planSimulation(catalog.getSubject(subjectId), catalog.getSubjectTasks(subjectId), minutes);

/** Runs `assertDraw` on draws with any random numbers and any set of attempted tasks. */
function assertForAnyDraw(subjectIds, lengths, assertDraw) {
  fc.assert(
    fc.property(
      fc.constantFrom(...subjectIds),
      fc.constantFrom(...lengths),
      fc.func(fc.boolean()),
      fc.infiniteStream(fc.nat(999)),
      (subjectId, minutes, isAttempted, numbers) => {
        const plan = planSubject(subjectId, minutes);
        const tasks = drawTasks(plan, isAttempted, () => numbers.next().value / 1000);
        assertDraw({ tasks, plan, isAttempted, subject: catalog.getSubject(subjectId) });
      },
    ),
  );
}

describe('the plan', () => {
  test.each([
    [12, 60, 2],
    [10, 120, 3],
    [9, 60, 2],
    [2, 30, 1],
    [7, 360, 7],
  ])('a paper of %i tasks in %i minutes has %i', (fullExamTaskCount, minutes, expected) => {
    expect(getTaskCount({ fullExamTaskCount, fullExamMinutes: 360 }, minutes)).toBe(expected);
  });

  test('30 minutes of history reports the real time of its task', () => {
    expect(planSubject('history', 30).realMinutes).toBe(60);
  });

  test('a run at the real pace reports no other time', () => {
    expect(planSubject('history', 120).realMinutes).toBeUndefined();
  });

  test('a small pool caps the count', () => {
    const tasks = catalog.getSubjectTasks('math-advanced').slice(0, 2);
    expect(planSimulation(catalog.getSubject('math-advanced'), tasks, 120).taskCount).toBe(2);
  });
});

describe('preferences', () => {
  const pool = [
    { id: 'first', number: '1', topicIds: ['X'] },
    { id: 'sameTopic', number: '2', topicIds: ['X', 'Y'] },
    { id: 'otherTopic', number: '3', topicIds: ['Y'] },
  ];
  const drawTwo = isAttempted =>
    drawTasks({ groups: [{ pool, count: 2 }] }, isAttempted, () => 0).map(task => task.id);

  test('an unused main topic goes before chance', () => {
    expect(drawTwo(() => false)).toEqual(['first', 'otherTopic']);
  });

  test('an unattempted task goes before an unused topic', () => {
    expect(drawTwo(id => id === 'otherTopic')).toEqual(['first', 'sameTopic']);
  });
});

describe('any draw', () => {
  test('has the planned number of different tasks', () => {
    assertForAnyDraw(SUBJECT_IDS, SIMULATION_LENGTHS, ({ tasks, plan }) =>
      expect(new Set(tasks).size).toBe(plan.taskCount),
    );
  });

  test('takes an attempted task only after the unattempted ones of its pool', () => {
    assertForAnyDraw(SUBJECT_IDS, SIMULATION_LENGTHS, ({ tasks, plan, isAttempted }) => {
      const countNew = list => list.filter(task => !isAttempted(task.id)).length;
      expect(countNew(tasks)).toBe(
        sumBy(plan.groups, ({ pool, count }) => Math.min(count, countNew(pool))),
      );
    });
  });

  test("of 360 minutes is worth the real paper's points, English aside", () => {
    assertForAnyDraw(
      SUBJECT_IDS.filter(id => id !== 'english'),
      [360],
      ({ tasks, subject }) =>
        expect(sumBy(tasks, task => task.maxPoints)).toBe(subject.fullExamMaxPoints),
    );
  });

  test("of 360 minutes follows the paper's sections", () => {
    assertForAnyDraw(['math-advanced'], [360], ({ tasks }) =>
      expect(tasks.map(task => task.section).join(' ')).toBe('A A A A A B1 B1 B1 B2 B2'),
    );
  });

  test('of 30 minutes of physics is one 15-point task', () => {
    assertForAnyDraw(['physics'], [30], ({ tasks }) =>
      expect(tasks.map(task => task.maxPoints)).toEqual([15]),
    );
  });

  test.each([
    [[30, 60, 120], 0],
    [[360], 1],
  ])('of English in %j minutes holds %i compositions', (lengths, expectedCount) => {
    assertForAnyDraw(['english'], lengths, ({ tasks }) =>
      expect(tasks.filter(task => task.section === 'composition')).toHaveLength(expectedCount),
    );
  });
});
