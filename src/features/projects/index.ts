import { NewProjectScreen } from './screens/NewProjectScreen';
import { ProjectSettingsScreen } from './screens/ProjectSettingsScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';

export const projectsScreens = {
  Projects: ProjectsScreen,
  NewProject: NewProjectScreen,
  ProjectSettings: ProjectSettingsScreen,
};
