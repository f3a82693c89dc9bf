import { TaskDetailScreen } from './screens/TaskDetailScreen';

export { TaskAlertBadges } from './components/TaskAlertBadges';
export { TasksScreen } from './screens/TasksScreen';

export const tasksScreens = { TaskDetail: TaskDetailScreen };
