import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useProject } from '../../../shared/hooks/useProject';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useTotals } from '../../../shared/hooks/useTotals';
import type { Exchange } from '../domain/listExchanges';
import { suggestQuestions } from '../domain/suggestQuestions';

/** A suggestion returns once this many other questions have followed it. */
const RECENT_QUESTION_COUNT = 3;

export function useSuggestions(
  projectId: string,
  exchanges: Exchange[],
): string[] {
  const { propertyTypeId } = useProject(projectId);
  const { propertyTypes } = useCatalogue();
  const { status, percentComplete } = useSchedule(projectId);
  const { budget } = useTotals(projectId);
  return suggestQuestions(
    {
      status,
      percentComplete,
      propertyGroup: propertyTypes.find(({ id }) => id === propertyTypeId)
        ?.group,
      isForecastOverBudget: budget !== null && budget.forecastOverCents > 0,
    },
    exchanges.slice(-RECENT_QUESTION_COUNT).map(({ text }) => text),
  );
}
