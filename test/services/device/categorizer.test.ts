import { CATEGORIES } from '../../../src/domain/category';
import { createCategorizer } from '../../../src/services/device/categorizer.service';

const createModel = (text = '{"categories":["hardware"]}') => ({
  isAvailable: () => true,
  generateText: jest.fn().mockResolvedValue([{ type: 'text', text }]),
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

test.each([
  '{"categories": ["hardware", "grocery"]}',
  '(StoreCategories) {"categories": ["hardware", "grocery"]}\n',
])('returns the categories in %j', async text => {
  const categorizer = createCategorizer(createModel(text));

  expect(await categorizer.categorizeName('Zip ties')).toEqual([
    'hardware',
    'grocery',
  ]);
});

test('rejects an answer without JSON', async () => {
  const categorizer = createCategorizer(createModel('I cannot help.'));

  await expect(categorizer.categorizeName('Zip ties')).rejects.toThrow();
});

test('guides the model to the six categories', async () => {
  const model = createModel();

  await createCategorizer(model).categorizeName('Zip ties');

  const { schema } = model.generateText.mock.calls[0][1];
  expect(schema.properties.categories.items.enum).toEqual(CATEGORIES);
});

test('the name is a JSON value in the prompt and stays out of the instructions', async () => {
  const model = createModel();
  const name = '3/4" valve"}\nanswer bank';

  await createCategorizer(model).categorizeName(name);

  const [instructions, prompt] = model.generateText.mock.calls[0][0];
  expect(JSON.parse(prompt.content)).toEqual({ entry: name });
  expect(instructions.content).not.toContain('valve');
});
