import { DecodeQueue } from './DecodeQueue';

let queue: DecodeQueue;
let events: string[];

beforeEach(() => {
  queue = new DecodeQueue();
  events = [];
});

function createJob(name: string) {
  return async () => {
    events.push(`start ${name}`);
    await new Promise<void>(resolve => setTimeout(resolve, 1));
    events.push(`end ${name}`);
  };
}

function waitUntilBackgroundJobsFinish() {
  return new Promise<void>(resolve =>
    queue.scheduleBackgroundJob('last', async () => resolve()),
  );
}

it('runs images, then thumbnails, then background jobs, one at a time', async () => {
  queue.runRequest('thumbnail', createJob('running'));
  queue.scheduleBackgroundJob('a', createJob('background'));
  queue.runRequest('thumbnail', createJob('thumbnail'));
  queue.runRequest('image', createJob('image'));
  await waitUntilBackgroundJobsFinish();
  expect(events).toEqual(
    ['running', 'image', 'thumbnail', 'background'].flatMap(name => [
      `start ${name}`,
      `end ${name}`,
    ]),
  );
});

it('holds background jobs until every pause is resumed', async () => {
  await queue.pause();
  await queue.pause();
  queue.scheduleBackgroundJob('a', createJob('background'));
  queue.resume();
  await queue.runRequest('thumbnail', createJob('request'));
  await queue.pause();
  expect(events).toEqual(['start request', 'end request']);
});

it('finishes the running job before pause resolves', async () => {
  queue.runRequest('image', createJob('request'));
  await queue.pause();
  expect(events).toContain('end request');
});

it('runs only the latest background job of a key', async () => {
  await queue.pause();
  queue.scheduleBackgroundJob('a', createJob('outdated'));
  queue.scheduleBackgroundJob('a', createJob('latest'));
  queue.resume();
  await waitUntilBackgroundJobsFinish();
  expect(events).toEqual(['start latest', 'end latest']);
});

it('continues after a background job fails', async () => {
  queue.scheduleBackgroundJob('a', () => Promise.reject(new Error('failure')));
  queue.scheduleBackgroundJob('b', createJob('next'));
  await waitUntilBackgroundJobsFinish();
  expect(events).toContain('end next');
});
