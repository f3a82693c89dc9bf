import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import type { PlanningContext } from '../domain/planNewProject';

export function usePlanningContext(): PlanningContext {
  return {
    catalogue: useCatalogue(),
    createId: useServices().createId,
    today: useToday(),
  };
}
