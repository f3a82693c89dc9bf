export { ScopeFields } from './components/ScopeFields';
export { ScopeFooter } from './components/ScopeFooter';
export { formatCategoryCount } from './domain/formatCategoryCount';
export { toGeneratedLineEdits } from './domain/lineEdits';
export { SCOPE_SCHEMA, type Scope } from './domain/scopeSchema';
export { useScopeDraft } from './hooks/useScopeDraft';

export const estimateScreens = {};
