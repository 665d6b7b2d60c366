import { ValidationError } from "../ValidationError";

/** Returns `countSteps(stepCount)`, which throws `message` once the total exceeds `maxStepCount`. */
export function createStepCounter(maxStepCount, message) {
  let totalStepCount = 0;
  return function countSteps(stepCount) {
    totalStepCount += stepCount;
    if (totalStepCount > maxStepCount) throw new ValidationError("file", message);
  };
}
