import { SyncScreen } from './screens/SyncScreen';

export { OfflineBanner } from './components/OfflineBanner';
export { ProjectGate } from './components/ProjectGate';
export { SyncNotices } from './components/SyncNotices';
export { SyncStateRow } from './components/SyncStateRow';

export const syncScreens = { SyncIssues: SyncScreen };
