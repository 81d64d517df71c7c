import type {ServicePlan} from '../../records/garage';
import {TASK_GUIDES, type TaskKey} from './taskGuides';

const TASK_KEYS = Object.keys(TASK_GUIDES) as TaskKey[];

/** Returns the known task with the plan's name, else the one that the plan was created from. */
export function findTaskKey({
  task,
  taskKey,
}: Pick<ServicePlan, 'task' | 'taskKey'>): TaskKey | undefined {
  return (
    TASK_KEYS.find(key => TASK_GUIDES[key].task.toLowerCase() === task.toLowerCase()) ??
    TASK_KEYS.find(key => key === taskKey)
  );
}
