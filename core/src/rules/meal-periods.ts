import type { MealViolation } from '../statuses.ts';
import type { MinuteInterval } from './intervals.ts';
import { MEAL_MINUTES } from './tally.ts';

const FIRST_MEAL_DEADLINE_MINUTES = 5 * 60;
const SECOND_MEAL_DEADLINE_MINUTES = 10 * 60;

/** Checks one day's paid intervals for a meal begun by the end of hour 5, and a second by hour 10. */
export function findMealViolation(paidIntervals: readonly MinuteInterval[]): MealViolation | null {
  const minutesWorkedAtMeals: number[] = [];
  let minutesWorked = 0;
  let previousEnd = Number.POSITIVE_INFINITY;
  for (const { start, end } of [...paidIntervals].sort(
    (first, second) => first.start - second.start,
  )) {
    if (start - previousEnd >= MEAL_MINUTES) minutesWorkedAtMeals.push(minutesWorked);
    minutesWorked += end - start;
    previousEnd = end;
  }

  const [firstMeal, secondMeal] = minutesWorkedAtMeals;
  if (minutesWorked <= FIRST_MEAL_DEADLINE_MINUTES) return null;
  if (firstMeal === undefined) return 'first_missing';
  if (firstMeal > FIRST_MEAL_DEADLINE_MINUTES) return 'first_late';
  if (minutesWorked <= SECOND_MEAL_DEADLINE_MINUTES) return null;
  if (secondMeal === undefined) return 'second_missing';
  return secondMeal > SECOND_MEAL_DEADLINE_MINUTES ? 'second_late' : null;
}
