import type { PropertyGroup } from '../../../shared/api/catalogue';
import type { ProjectStatus } from '../../../shared/domain/schedule/taskProgress';

export interface ProjectStage {
  status: ProjectStatus;
  percentComplete: number;
  propertyGroup: PropertyGroup | undefined;
  isForecastOverBudget: boolean;
}

const NEAR_HANDOVER_PERCENT = 80;
const SUGGESTION_COUNT = 4;

const APPROVAL_QUESTIONS: Partial<Record<PropertyGroup, string>> = {
  hdb: 'Do I need an HDB permit?',
  condo: 'What approval does my condo need?',
  other: 'Do I need conservation permission?',
};

function listStageQuestions(stage: ProjectStage): string[] {
  if (stage.status === 'planning') {
    const approval =
      stage.propertyGroup && APPROVAL_QUESTIONS[stage.propertyGroup];
    return [
      ...(approval ? [approval] : []),
      'Where can I save?',
      'How much deposit is fair?',
      'How do I compare quotes?',
      'How do I choose a firm?',
    ];
  }
  if (stage.status === 'completed') {
    return [
      'What warranty do I have?',
      'When is the final payment due?',
      'What if defects are not fixed?',
    ];
  }
  if (stage.percentComplete >= NEAR_HANDOVER_PERCENT) {
    return [
      'What should I check at handover?',
      'When is the final payment due?',
      'What could delay handover?',
    ];
  }
  return [
    'What could delay handover?',
    'Should I make the next payment?',
    'What happens next?',
    'How do I handle extra charges?',
  ];
}

/** Returns questions that fit the project's stage, without those in `askedTexts`. */
export function suggestQuestions(
  stage: ProjectStage,
  askedTexts: readonly string[],
): string[] {
  const isOverBudget =
    stage.isForecastOverBudget && stage.status !== 'completed';
  return [
    ...(isOverBudget ? ['How do I get back within budget?'] : []),
    ...listStageQuestions(stage),
  ]
    .filter(text => !askedTexts.includes(text))
    .slice(0, SUGGESTION_COUNT);
}
