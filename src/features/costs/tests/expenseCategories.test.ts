import { buildExpense, catalogue } from '../../../../test/factories';
import {
  sortExpenseCategories,
  suggestCategories,
} from '../domain/expenseCategories';

const categories = sortExpenseCategories(catalogue.workCategories, [
  'painting',
  'hacking',
]);

test("lists the project's work before the expense-only categories", () => {
  expect(categories.slice(0, 3).map(({ id }) => id)).toEqual([
    'hacking',
    'painting',
    'main_contract',
  ]);
});

test('suggests the most recently used categories first, each once', () => {
  const expenses = [
    buildExpense({ categoryId: 'painting', date: '2027-03-01' }),
    buildExpense({ categoryId: 'furniture', date: '2027-03-02' }),
  ];

  expect(suggestCategories(categories, expenses).map(({ id }) => id)).toEqual([
    'furniture',
    'painting',
    'hacking',
    'main_contract',
    'appliances',
  ]);
});
