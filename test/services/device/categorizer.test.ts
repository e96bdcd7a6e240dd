import { CATEGORIES } from '../../../src/domain/category';
import { createCategorizer } from '../../../src/services/device/categorizer.service';

const createModel = () => ({
  isAvailable: () => true,
  chooseOptions: jest.fn().mockResolvedValue(['hardware', 'grocery']),
});

test('a platform without a model is unsupported', () => {
  expect(createCategorizer(null).isAvailable()).toBe(false);
});

test('availability follows the model', () => {
  const model = createModel();
  const categorizer = createCategorizer(model);
  expect(categorizer.isAvailable()).toBe(true);

  model.isAvailable = () => false;

  expect(categorizer.isAvailable()).toBe(false);
});

test("returns the model's choices", async () => {
  const categorizer = createCategorizer(createModel());

  expect(await categorizer.categorizeName('Zip ties')).toEqual([
    'hardware',
    'grocery',
  ]);
});

test('guides the model to the six categories', async () => {
  const model = createModel();

  await createCategorizer(model).categorizeName('Zip ties');

  const [, , options] = model.chooseOptions.mock.calls[0];
  expect(options).toEqual(CATEGORIES);
});

test('the name is a JSON value in the prompt and stays out of the instructions', async () => {
  const model = createModel();
  const name = '3/4" valve"}\nanswer bank';

  await createCategorizer(model).categorizeName(name);

  const [instructions, prompt] = model.chooseOptions.mock.calls[0];
  expect(JSON.parse(prompt)).toEqual({ entry: name });
  expect(instructions).not.toContain('valve');
});
