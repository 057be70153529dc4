import { scheduledTasks } from './scheduledTasks.js';

const TICK_INTERVAL_MS = 15_000;

/** Runs the scheduled tasks now and on an interval. What is due is read from the database. */
export function startScheduler(context) {
  let lastTick = Promise.resolve();
  let timer;
  let isStopped = false;

  async function runTick() {
    clearTimeout(timer);
    for (const task of scheduledTasks) {
      await task(context).catch((error) => {
        context.logger.error({ err: error, task: task.name }, 'scheduled task failed');
      });
    }
    if (!isStopped) timer = setTimeout(runDueTasks, TICK_INTERVAL_MS);
  }

  function runDueTasks() {
    lastTick = lastTick.then(runTick);
    return lastTick;
  }

  function stopScheduler() {
    isStopped = true;
    clearTimeout(timer);
    return lastTick;
  }

  runDueTasks();
  return { runDueTasks, stop: stopScheduler };
}
