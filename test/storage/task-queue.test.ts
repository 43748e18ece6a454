import { createTaskQueue } from '../../src/storage/task-queue';

it('starts a task only after the previous one completed', async () => {
  const enqueueTask = createTaskQueue();
  const completedTasks: string[] = [];

  enqueueTask(async () => {
    await new Promise(resolve => setImmediate(resolve));
    completedTasks.push('slow');
  });
  await enqueueTask(async () => completedTasks.push('fast'));

  expect(completedTasks).toEqual(['slow', 'fast']);
});

it('runs a task after one that rejected', async () => {
  const enqueueTask = createTaskQueue();

  enqueueTask(() => Promise.reject(new Error('Write failed')));

  await expect(enqueueTask(async () => 'written')).resolves.toBe('written');
});
