import * as fc from 'fast-check';

import { invertChangeSet, type ChangeSet } from '@/lib/changeSet';
import { getRelativeRange, shiftDate } from '@/lib/dates';
import { listUndoneTasks, summarizeDays } from '@/lib/energy';
import type { Task } from '@/lib/model';
import { compareTaskOrder } from '@/lib/ordering';
import { arrangeTasks } from '@/lib/planning/feasibility';
import { findRescheduleFix, findRechargeFix } from '@/lib/planning/overloadFixes';
import { buildPlanChanges, type Plan } from '@/lib/planning/plan';
import { buildProposal } from '@/lib/planning/proposal';
import { suggestSelection } from '@/lib/planning/suggestion';

import { SEED, timeArbitrary } from '../../support/arbitraries';
import { buildChangeContext, buildSpentTask, buildTask, NOW, TODAY } from '../../support/builders';

fc.configureGlobal({ seed: SEED, numRuns: 500 });

function createScenarioArbitrary(time: fc.Arbitrary<string | null>) {
  const taskArbitrary = fc.record({
    kind: fc.constantFrom('drain', 'drain', 'recharge'),
    energy: fc.integer({ min: 1, max: 60 }),
    time,
    date: fc.constantFrom(0, 0, 0, 0, -1, -5, 1, 2).map((offset) => shiftDate(TODAY, offset)),
  });
  return fc
    .record({
      currentEnergy: fc.integer({ min: 0, max: 99 }),
      fields: fc.array(taskArbitrary, { maxLength: 12, size: 'max' }),
      reserveEnergy: fc.constantFrom(0, 10, 20, 30),
      strategy: fc.constantFrom('listOrder', 'mostTasks'),
    })
    .map(({ fields, ...settings }) => {
      const tasks = [
        buildSpentTask(settings.currentEnergy),
        ...fields.map((taskFields) => buildTask(taskFields)),
      ];
      const dayTasks = listUndoneTasks(tasks).filter((task) => task.date === TODAY);
      const overdueTasks = tasks.filter((task) => task.date < TODAY && task.kind === 'drain');
      const upcomingDays = summarizeDays(getRelativeRange(TODAY, 1, 7), tasks, TODAY);
      return { tasks, upcomingDays, input: { ...settings, dayTasks, overdueTasks, now: new Date(NOW) } };
    });
}

const scenarioArbitrary = createScenarioArbitrary(timeArbitrary);
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** An independent reference for the projection rule. */
function listLevels(currentEnergy: number, tasks: Task[]) {
  const levels = [currentEnergy];
  for (const task of tasks)
    levels.push(levels.at(-1)! + (task.kind === 'drain' ? -task.energy : task.energy));
  return levels;
}

/** An independent reference for the selection test: all untimed recharges go first. */
function passesSelectionTest(currentEnergy: number, tasks: Task[], reserveEnergy: number) {
  const untimedRecharges = tasks.filter((task) => task.kind === 'recharge' && !task.time);
  const levels = listLevels(currentEnergy, [
    ...untimedRecharges,
    ...tasks.filter((task) => !untimedRecharges.includes(task)),
  ]);
  return Math.min(...levels) >= 0 && levels.at(-1)! >= reserveEnergy;
}

function applyChanges(tasks: Task[], changeSet: ChangeSet) {
  const remainingTasks = tasks.filter((task) => !changeSet.deletedTaskIds?.includes(task.id));
  const tasksById = new Map([...remainingTasks, ...(changeSet.tasks ?? [])].map((task) => [task.id, task]));
  return [...tasksById.values()].sort(compareTaskOrder);
}

function getMinLevelAfter(plan: Plan, { tasks, input }: Scenario) {
  const resultingTasks = applyChanges(tasks, buildPlanChanges(plan, tasks, buildChangeContext()));
  return Math.min(
    ...listLevels(
      input.currentEnergy,
      listUndoneTasks(resultingTasks).filter((task) => task.date === TODAY),
    ),
  );
}

function buildSuggestedPlan({ input, upcomingDays }: Scenario) {
  const choices = {
    selectedIds: suggestSelection(input),
    addedTasks: [],
    chosenDates: new Map(),
    deletedIds: new Set<string>(),
  };
  return buildProposal(TODAY, input, upcomingDays, choices).plan;
}

function isOverloaded({ input }: Scenario) {
  return !passesSelectionTest(input.currentEnergy, input.dayTasks, 0);
}

test('the feasibility rule agrees with the reference', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { currentEnergy, dayTasks } = scenario.input;
      expect(arrangeTasks(currentEnergy, dayTasks).energyDeficit > 0).toBe(isOverloaded(scenario));
    }),
  );
});

test('if the appointments are feasible, the applied suggestion never goes below 0', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { currentEnergy, dayTasks } = scenario.input;
      const fixedTasks = dayTasks.filter((task) =>
        task.kind === 'drain' ? task.time : !task.time || task.time >= '08:00',
      );
      fc.pre(passesSelectionTest(currentEnergy, fixedTasks, 0));
      expect(getMinLevelAfter(buildSuggestedPlan(scenario), scenario)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('a recharge that is offered as a complete fix keeps the day at 0 or above', () => {
  fc.assert(
    fc.property(scenarioArbitrary.filter(isOverloaded), (scenario) => {
      const { template, remainingDeficit } = findRechargeFix(
        scenario.input.currentEnergy,
        scenario.input.dayTasks,
        [],
      );
      fc.pre(remainingDeficit === 0);
      expect(getMinLevelAfter({ date: TODAY, addedTemplates: [template] }, scenario)).toBeGreaterThanOrEqual(
        0,
      );
    }),
  );
});

test('an offered move keeps the day at 0 or above', () => {
  fc.assert(
    fc.property(scenarioArbitrary.filter(isOverloaded), (scenario) => {
      const { currentEnergy, dayTasks, reserveEnergy } = scenario.input;
      const fix = findRescheduleFix(currentEnergy, dayTasks, scenario.upcomingDays, reserveEnergy);
      fc.pre(fix !== null);
      const plan = { date: TODAY, moves: [{ taskId: fix.task.id, date: fix.destination.date }] };
      expect(getMinLevelAfter(plan, scenario)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('moving recharges earlier keeps a feasible day at 0 or above', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      fc.pre(!isOverloaded(scenario));
      expect(getMinLevelAfter({ date: TODAY }, scenario)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('no unselected untimed drain would still pass the selection test', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ input }) => {
      const selectedIds = suggestSelection(input);
      const candidates = [...input.dayTasks, ...input.overdueTasks];
      const passingTasks = candidates
        .filter((task) => task.kind === 'drain' && !task.time && !selectedIds.has(task.id))
        .filter((task) => {
          const tasks = candidates.filter((other) => other === task || selectedIds.has(other.id));
          return passesSelectionTest(input.currentEnergy, tasks, input.reserveEnergy);
        });
      expect(passingTasks).toEqual([]);
    }),
  );
});

test("without timed tasks, mostTasks selects as many of the day's drains as brute force", () => {
  fc.assert(
    fc.property(createScenarioArbitrary(fc.constant(null)), ({ input }) => {
      const drains = input.dayTasks.filter((task) => task.kind === 'drain');
      const recharges = input.dayTasks.filter((task) => task.kind === 'recharge');
      const subsets = drains.reduce<Task[][]>(
        (sets, drain) => [...sets, ...sets.map((set) => [...set, drain])],
        [[]],
      );
      const passingSubsets = subsets.filter((subset) =>
        passesSelectionTest(input.currentEnergy, [...recharges, ...subset], input.reserveEnergy),
      );
      const selectedIds = suggestSelection({ ...input, strategy: 'mostTasks' });
      expect(drains.filter((task) => selectedIds.has(task.id))).toHaveLength(
        Math.max(0, ...passingSubsets.map((subset) => subset.length)),
      );
    }),
  );
});

test('applying a plan loses and duplicates no task', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { tasks } = scenario;
      const resultingTasks = applyChanges(
        tasks,
        buildPlanChanges(buildSuggestedPlan(scenario), tasks, buildChangeContext()),
      );
      expect(resultingTasks.map((task) => task.id).sort()).toEqual(tasks.map((task) => task.id).sort());
    }),
  );
});

test('Undo of a plan restores every date and order', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { tasks } = scenario;
      const context = buildChangeContext();
      const changeSet = buildPlanChanges(
        { ...buildSuggestedPlan(scenario), addedTemplates: [buildTask()] },
        tasks,
        context,
      );
      const previousTasks = tasks.filter((task) => changeSet.tasks?.some(({ id }) => id === task.id));
      const undoChanges = invertChangeSet(
        changeSet,
        { tasks: previousTasks, routines: [], skips: [] },
        context.now,
      );
      const restoredTasks = applyChanges(applyChanges(tasks, changeSet), undoChanges);
      expect(restoredTasks).toMatchObject(tasks.map(({ id, date, order }) => ({ id, date, order })));
    }),
  );
});
