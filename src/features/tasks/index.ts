import { TaskDetailScreen } from './screens/TaskDetailScreen';

export { TasksScreen } from './screens/TasksScreen';

export const tasksScreens = { TaskDetail: TaskDetailScreen };
