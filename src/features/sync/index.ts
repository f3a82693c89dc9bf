import { SyncScreen } from './screens/SyncScreen';

export { ProjectGate } from './components/ProjectGate';
export { SyncNotices } from './components/SyncNotices';

export const syncScreens = { SyncIssues: SyncScreen };
