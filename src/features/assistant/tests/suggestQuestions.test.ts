import {
  type ProjectStage,
  suggestQuestions,
} from '../domain/suggestQuestions';

const PLANNING: ProjectStage = {
  status: 'planning',
  percentComplete: 0,
  propertyGroup: 'hdb',
  isForecastOverBudget: false,
};

it.each<[Partial<ProjectStage>, string]>([
  [{}, 'Do I need an HDB permit?'],
  [{ propertyGroup: 'condo' }, 'What approval does my condo need?'],
  [{ propertyGroup: 'landed' }, 'Where can I save?'],
  [{ isForecastOverBudget: true }, 'How do I get back within budget?'],
  [
    { status: 'in_progress', percentComplete: 79 },
    'What could delay handover?',
  ],
  [
    { status: 'in_progress', percentComplete: 80 },
    'What should I check at handover?',
  ],
  [{ status: 'completed', percentComplete: 100 }, 'What warranty do I have?'],
])('for %j, suggests "%s" first', (overrides, expected) => {
  expect(suggestQuestions({ ...PLANNING, ...overrides }, [])[0]).toBe(expected);
});

it('leaves out a question that was just asked', () => {
  expect(suggestQuestions(PLANNING, ['Where can I save?'])).not.toContain(
    'Where can I save?',
  );
});
