import { DefectFormScreen } from './screens/DefectFormScreen';

export { DefectList } from './components/DefectList';

export const defectsScreens = { DefectForm: DefectFormScreen };
