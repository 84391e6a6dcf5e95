import type { Task } from '@/lib/model';
import { assignDestinations, findDestination } from '@/lib/planning/destination';
import { arrangeTasks } from '@/lib/planning/feasibility';
import { findRescheduleFix, findRechargeFix } from '@/lib/planning/overloadFixes';
import { suggestSelection, type PlannerInput } from '@/lib/planning/suggestion';
import { getTaskAdvice } from '@/lib/planning/taskAdvice';

import { buildDrain, buildRecharge, listTitles, NOW, YESTERDAY } from '../../support/builders';

function buildDays(...energyLevels: number[]) {
  return energyLevels.map((plannedEnergy, index) => ({ date: `2027-01-${22 + index}`, plannedEnergy }));
}

function listSuggestedTitles(currentEnergy: number, dayTasks: Task[], overrides: Partial<PlannerInput> = {}) {
  const input: PlannerInput = {
    currentEnergy,
    dayTasks,
    overdueTasks: [],
    reserveEnergy: 10,
    strategy: 'listOrder',
    now: new Date(NOW),
    ...overrides,
  };
  const selectedIds = suggestSelection(input);
  return listTitles([...dayTasks, ...input.overdueTasks].filter((task) => selectedIds.has(task.id)));
}

describe('feasibility', () => {
  test('an untimed recharge moves up only as far as needed', () => {
    const tasks = [
      buildDrain('Email', 5),
      buildDrain('Gym', 45),
      buildDrain('Dishes', 5),
      buildRecharge('Nap', 20),
    ];
    expect(listTitles(arrangeTasks(40, tasks).orderedTasks)).toEqual(['Email', 'Nap', 'Gym', 'Dishes']);
  });

  test('a timed recharge stays in place, so a positive total can be infeasible', () => {
    const tasks = [buildDrain('Gym', 45), buildRecharge('Lunch', 20, { time: '12:30' })];
    expect(arrangeTasks(40, tasks)).toMatchObject({ energyDeficit: 5, plannedEnergy: 15 });
  });

  test('two recharges together make a day that is below 0 feasible', () => {
    expect(arrangeTasks(-30, [buildRecharge('Walk', 20), buildRecharge('Nap', 20)]).energyDeficit).toBe(0);
  });
});

describe('destination', () => {
  test('it is the first day that ends at the reserve or above', () => {
    expect(findDestination(buildDrain('Gym', 45), buildDays(54, 55, 100), 10)).toMatchObject({
      date: '2027-01-23',
      isBelowReserve: false,
    });
  });

  test('without such a day it is the day with the most energy', () => {
    expect(findDestination(buildDrain('Gym', 45), buildDays(20, 50, 30), 10)).toMatchObject({
      date: '2027-01-23',
      isBelowReserve: true,
    });
  });

  test('tasks that were already sent to a day count', () => {
    const tasks = [buildDrain('Gym', 50), buildDrain('Report', 50)];
    const { destinations } = assignDestinations(tasks, buildDays(100, 100), 10, new Map());
    expect(tasks.map((task) => destinations.get(task.id)?.date)).toEqual(['2027-01-22', '2027-01-23']);
  });

  test('automatic destinations avoid a day that the user chose for a later task', () => {
    const tasks = [buildDrain('Gym', 50), buildDrain('Report', 50)];
    const { destinations } = assignDestinations(
      tasks,
      buildDays(100, 100),
      10,
      new Map([[tasks[1].id, '2027-01-22']]),
    );
    expect(tasks.map((task) => destinations.get(task.id)?.date)).toEqual(['2027-01-23', '2027-01-22']);
  });
});

describe('task advice', () => {
  test('a planned untimed recharge covers an appointment', () => {
    const tasks = [
      buildDrain('Laundry', 20),
      buildDrain('Doctor', 25, { time: '14:00' }),
      buildRecharge('Nap', 20),
    ];
    expect(getTaskAdvice(tasks, 40).get(tasks[0].id)?.appointmentDeficit).toBeNull();
  });

  test('an appointment is not warned about an earlier one', () => {
    const tasks = [buildDrain('Dentist', 30, { time: '11:00' }), buildDrain('Doctor', 30, { time: '14:00' })];
    const deficits = [...getTaskAdvice(tasks, 50).values()].map(
      (advice) => advice.appointmentDeficit?.energyDeficit,
    );
    expect(deficits).toEqual([10, undefined]);
  });
});

describe('overload fixes', () => {
  test('a sufficient recent recharge is preferred to a smaller starter', () => {
    const recentTemplates = [buildRecharge('Bath', 50), buildRecharge('Yoga', 30), buildRecharge('Tea', 2)];
    expect(findRechargeFix(40, [buildDrain('Gym', 45)], recentTemplates).template.title).toBe('Yoga');
  });

  test('the smallest sufficient starter is used when no recent recharge is enough', () => {
    expect(findRechargeFix(40, [buildDrain('Gym', 50)], [buildRecharge('Tea', 2)]).template.title).toBe(
      'Walk',
    );
  });

  test('the largest recharge is offered with the remaining deficit when none is enough', () => {
    expect(findRechargeFix(10, [buildDrain('Gym', 50)], [])).toMatchObject({
      template: { title: 'Nap' },
      remainingDeficit: 15,
    });
  });

  test('the rescheduled task is the smallest sufficient drain that is neither timed nor an occurrence', () => {
    const tasks = [
      buildDrain('Email', 5),
      buildDrain('Doctor', 20, { time: '14:00' }),
      buildDrain('Stretch', 20, { routineId: 'routine' }),
      buildDrain('Gym', 45),
      buildDrain('Report', 25),
    ];
    expect(findRescheduleFix(100, tasks, buildDays(100), 10)?.task.title).toBe('Report');
  });
});

describe('suggestion', () => {
  test('an appointment is selected although it does not fit', () => {
    expect(listSuggestedTitles(10, [buildDrain('Doctor', 50, { time: '14:00' })])).toEqual(['Doctor']);
  });

  test('a recharge is left out once its time passed more than two hours ago', () => {
    const tasks = [buildRecharge('Yoga', 10, { time: '07:59' }), buildRecharge('Tea', 10, { time: '08:00' })];
    expect(listSuggestedTitles(50, tasks)).toEqual(['Tea']);
  });

  test('occurrences are taken before other untimed drains', () => {
    expect(
      listSuggestedTitles(40, [
        buildDrain('Report', 25),
        buildDrain('Stretch', 25, { routineId: 'routine' }),
      ]),
    ).toEqual(['Stretch']);
  });

  test('an overdue timed drain is never selected', () => {
    const overdueTasks = [
      buildDrain('Doctor', 5, { date: YESTERDAY, time: '14:00' }),
      buildDrain('Email', 5, { date: YESTERDAY }),
    ];
    expect(listSuggestedTitles(100, [], { overdueTasks })).toEqual(['Email']);
  });

  test("mostTasks takes the day's drains before cheaper overdue ones", () => {
    const overdueTasks = [buildDrain('Email', 5, { date: YESTERDAY })];
    expect(
      listSuggestedTitles(40, [buildDrain('Report', 30)], { overdueTasks, strategy: 'mostTasks' }),
    ).toEqual(['Report']);
  });
});
