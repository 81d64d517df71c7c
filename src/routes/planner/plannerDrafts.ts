import type {Plan} from '@roostline/core/routes/planner/resolvePlan';
import type {AccountContext} from '../../account/accountContext';
import {readJsonFile, writeJsonFile} from '../../account/atomicFiles';
import {createTaskQueue} from '../../account/createTaskQueue';
import {selectRecord} from '../../store/records/selectors';

const NEW_ROUTE_NAME = 'new';

/**
 * The planner's unsaved work: one draft for a new route (`routeId` undefined) and one for each
 * edited route.
 */
export interface PlannerDrafts {
  readDraft(routeId: string | undefined): Promise<Plan | undefined>;
  /** An undefined `plan` removes the draft. */
  writeDraft(routeId: string | undefined, plan: Plan | undefined): Promise<void>;
  stop(): Promise<void>;
}

export function openPlannerDrafts({
  devices: {files},
  directory,
  store,
}: AccountContext): PlannerDrafts {
  const queue = createTaskQueue();
  const unwrittenPlans = new Map<string | undefined, Plan | undefined>();
  const root = `${directory}/planner`;
  // A directory each, so that one removal also covers the files of an interrupted write.
  const getDirectory = (routeId = NEW_ROUTE_NAME): string => `${root}/${routeId}`;
  const getPath = (routeId: string | undefined): string => `${getDirectory(routeId)}/draft.json`;

  /** Edits that arrive during a write share the next one. */
  async function writeLatestPlan(routeId: string | undefined): Promise<void> {
    const plan = unwrittenPlans.get(routeId);
    if (!unwrittenPlans.has(routeId)) {
      return;
    }
    await (plan
      ? writeJsonFile(files, getPath(routeId), plan)
      : files.removePath(getDirectory(routeId)));
    if (unwrittenPlans.get(routeId) === plan) {
      unwrittenPlans.delete(routeId);
    }
  }

  async function removeOrphanedDrafts(): Promise<void> {
    for (const {name} of await files.listDirectory(root)) {
      if (name !== NEW_ROUTE_NAME && !selectRecord(store.getState(), 'routes', name)) {
        await files.removePath(getDirectory(name));
      }
    }
  }
  queue.enqueue(removeOrphanedDrafts).catch(() => undefined);

  return {
    readDraft: routeId =>
      queue.enqueue(() => readJsonFile<Plan>(files, getPath(routeId))).catch(() => undefined),
    writeDraft(routeId, plan) {
      unwrittenPlans.set(routeId, plan);
      return queue.enqueue(() => writeLatestPlan(routeId));
    },
    stop: queue.close,
  };
}
