import { getMarkKey, toggleRowEntry } from '../../src/modules/scoring/marks';
import { scoreTask } from '../../src/modules/scoring/taskScore';
import { expect, test } from '../browser/fixtures';
import { findLayoutFaults } from '../browser/layoutFaults';
import { pack, readPaperTasks, TEXTS } from '../browser/pack';

const RAW_MARKUP_PATTERN = /\\[a-zA-Z]{2,}|\{,\}|\$\$|\*\*|!\[|^#{1,4} |\| ?-{3}|```|\{\{/gm;

/** The answers of a student who picks every key and ticks every row, item and top level. */
function createPerfectAnswers(task) {
  const answers = { texts: {}, choiceIds: {}, marks: {} };
  for (const part of task.parts.slice(0, task.chooseCount)) {
    if (part.kind === 'choice') {
      answers.choiceIds[part.id] = part.correctChoiceIds;
    } else if (part.kind === 'typed') {
      answers.texts[part.id] = part.acceptedAnswers.find(
        ({ points }) => points === part.points,
      ).text;
    } else {
      part.pointsSplit.forEach((row, index) => {
        answers.marks[getMarkKey(part, index)] = createFullMark(row);
      });
    }
  }
  return answers;
}

function createFullMark(row) {
  if (row.items) {
    return row.items.reduce((mark, _, index) => toggleRowEntry(row, mark, index), undefined);
  }
  return row.levels
    ? toggleRowEntry(
        row,
        undefined,
        row.levels.findIndex(({ points }) => points === row.points),
      )
    : { points: row.points };
}

/** Runs in the page. */
function describePage({ figureLabel, fallbackLabel }) {
  const copy = document.body.cloneNode(true);
  copy.querySelectorAll('[data-testid=code], svg').forEach(element => element.remove());
  copy.querySelectorAll('div').forEach(element => element.prepend('\n'));
  const figures = [
    ...document.querySelectorAll(`[aria-label^="${figureLabel}"] svg[width="100%"]`),
  ];
  return {
    text: copy.textContent,
    figureCount: figures.filter(svg => svg.getBBox().width > 0 && svg.clientHeight > 0).length,
    fallbackTagCount: document.querySelectorAll(`[aria-label="${fallbackLabel}"]`).length,
  };
}

for (const [language, texts] of Object.entries(TEXTS)) {
  test.describe(language, () => {
    test.use({
      locale: language,
      viewport: { width: 320, height: 568 },
      contextOptions: { reducedMotion: 'reduce' },
    });
    const labels = {
      figureLabel: texts.task.enlargeFigure.split(':')[0],
      fallbackLabel: texts.common.inFinnish,
    };

    for (const paper of pack.papers) {
      test(`every task of ${paper.id} displays and can reach full marks`, async ({ app, page }) => {
        const tasks = readPaperTasks(paper.id, language);
        await app.open(`/task/${tasks[0].id}`);
        for (const task of tasks) {
          await page.getByText(texts.task.showExplanation, { exact: true }).dispatchEvent('click');
          await page.getByText(texts.solution.wholeTask, { exact: true }).last().waitFor();
          const { text, figureCount, fallbackTagCount } = await page.evaluate(describePage, labels);
          const taskJson = JSON.stringify(task);
          expect
            .soft(
              {
                showsTitle: text.includes(task.title.text),
                rawMarkup: text.match(RAW_MARKUP_PATTERN),
                figureCount,
                showsFallbackTag: fallbackTagCount > 0,
                layoutFaults: await page.evaluate(findLayoutFaults),
                bestScore: scoreTask(task, createPerfectAnswers(task)),
              },
              task.id,
            )
            .toEqual({
              showsTitle: true,
              rawMarkup: null,
              figureCount: taskJson.split(/(?<!<)!\[/).length - 1,
              showsFallbackTag: taskJson.includes('"isFallback":true'),
              layoutFaults: [],
              bestScore: task.maxPoints,
            });
          await page.getByLabel(texts.task.next, { exact: true }).dispatchEvent('click');
        }
      });
    }
  });
}
