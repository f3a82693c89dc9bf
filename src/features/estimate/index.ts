import { EditScopeScreen } from './screens/EditScopeScreen';
import { RateSourcesScreen } from './screens/RateSourcesScreen';

export { PlanEditPreview } from './components/PlanEditPreview';
export { ScopeFields } from './components/ScopeFields';
export { ScopeFooter } from './components/ScopeFooter';
export { formatCategoryCount } from './domain/formatCategoryCount';
export { toGeneratedLineEdits } from './domain/lineEdits';
export { SCOPE_SCHEMA, type Scope } from './domain/scopeSchema';
export { useScopeDraft } from './hooks/useScopeDraft';
export { EstimateScreen } from './screens/EstimateScreen';

export const estimateScreens = {
  EditScope: EditScopeScreen,
  RateSources: RateSourcesScreen,
};
