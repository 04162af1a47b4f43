const cleanupTasks = [];

afterEach(async () => {
  for (const task of cleanupTasks.splice(0).reverse()) await task();
});

/** Runs `task` after the current test. The last task registered runs first. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}
