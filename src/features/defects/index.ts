export { DefectList } from './components/DefectList';

export const defectsScreens = {};
