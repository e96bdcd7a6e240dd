import { loadAppRuntime } from '../../src/store/appRuntime';
import { buildTimestamp } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, installFakeTimers } from '../support/fakeSyncNetwork';

const MODEL_DELAY_MS = 1000;
const AI_TIMEOUT_MS = 15_000;

installFakeTimers();

/** Starts only the AI store, over a model that answers "hardware" after `MODEL_DELAY_MS`. */
const startAi = async () => {
  const services = createFakeServices();
  const { categorizer } = services;
  categorizer.isSupported = true;
  categorizer.delayMs = MODEL_DELAY_MS;
  const runtime = await loadAppRuntime(services);
  runtime.ai.getState().start();
  const getItems = () => [...runtime.records.getState().items.values()];
  return { ...runtime, categorizer, getItems };
};

const UNSORTED_FIELDS = { categories: ['other'], catSource: 'none' };

test('an unknown item is added at once and categorized later, as an automatic change', async () => {
  const { list, getItems } = await startAi();

  list.addItems('zorbplex');
  expect(getItems()).toMatchObject([UNSORTED_FIELDS]);

  await advanceTime(MODEL_DELAY_MS);
  expect(getItems()).toMatchObject([
    { categories: ['hardware'], catSource: 'ai', updatedAt: buildTimestamp(1) },
  ]);
});

test('the model receives only unknown names, one at a time', async () => {
  const { list, categorizer } = await startAi();

  list.addItems('zorbplex, milk, quuxfrob');
  await advanceTime(MODEL_DELAY_MS - 1);
  expect(categorizer.requestedNames).toEqual(['Zorbplex']);

  await advanceTime(10 * MODEL_DELAY_MS);
  expect(categorizer.requestedNames).toEqual(['Zorbplex', 'Quuxfrob']);
});

test('after a timeout the next item runs, and the late answer is discarded', async () => {
  const { list, categorizer, getItems } = await startAi();
  categorizer.delayMs = 2 * AI_TIMEOUT_MS;
  list.addItems('zorbplex, quuxfrob');
  categorizer.delayMs = 0;

  await advanceTime(2 * AI_TIMEOUT_MS);

  expect(getItems()).toMatchObject([UNSORTED_FIELDS, { catSource: 'ai' }]);
});

test.each([
  [['florist']],
  [['hardware', 'florist']],
  [[]],
  ['hardware'],
  [null],
])('the answer %j is discarded', async answer => {
  const { list, categorizer, getItems } = await startAi();
  categorizer.answer = answer;

  list.addItems('zorbplex');
  await advanceTime(MODEL_DELAY_MS);

  expect(getItems()).toMatchObject([UNSORTED_FIELDS]);
});

test('repeated values and "other" beside a store are dropped from an answer', async () => {
  const { list, categorizer, getItems } = await startAi();
  categorizer.answer = ['bank', 'other', 'bank'];

  list.addItems('zorbplex');
  await advanceTime(MODEL_DELAY_MS);

  expect(getItems()).toMatchObject([{ categories: ['bank'] }]);
});

test('an item on which the model fails leaves the queue and is not retried', async () => {
  const { list, ai, categorizer } = await startAi();
  const categorizeName = jest
    .spyOn(categorizer, 'categorizeName')
    .mockRejectedValue(new Error('Simulated model failure'));

  list.addItems('zorbplex');
  await advanceTime();
  list.addItems('milk');

  expect(ai.getState().queuedItemIds).toEqual([]);
  expect(categorizeName).toHaveBeenCalledTimes(1);
});

test('an answer does not overwrite an edit by the user', async () => {
  const { list, getItems } = await startAi();
  const [{ id, name }] = list.addItems('zorbplex').addedItems;

  list.editItem(id, { name, quantity: '', note: '', categories: ['bank'] });
  await advanceTime(MODEL_DELAY_MS);

  expect(getItems()).toMatchObject([
    { categories: ['bank'], catSource: 'user' },
  ]);
});

test('an answer does not restore an item that was deleted meanwhile', async () => {
  const { list, getItems } = await startAi();
  const [{ id }] = list.addItems('zorbplex').addedItems;

  list.deleteItems([id]);
  await advanceTime(MODEL_DELAY_MS);

  expect(getItems()).toMatchObject([{ status: 'deleted' }]);
});

test('an unsupported model is never called', async () => {
  const { list, categorizer } = await startAi();
  categorizer.isSupported = false;

  list.addItems('zorbplex');
  await advanceTime(MODEL_DELAY_MS);

  expect(categorizer.requestedNames).toEqual([]);
});

test('unknown items wait while the setting is off', async () => {
  const { list, settings, categorizer } = await startAi();
  settings.getState().updateSettings({ aiEnabled: false });
  list.addItems('zorbplex');
  await advanceTime(MODEL_DELAY_MS);
  expect(categorizer.requestedNames).toEqual([]);

  settings.getState().updateSettings({ aiEnabled: true });

  expect(categorizer.requestedNames).toEqual(['Zorbplex']);
});
