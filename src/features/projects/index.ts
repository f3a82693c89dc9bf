import { NewProjectScreen } from './screens/NewProjectScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';

export const projectsScreens = {
  Projects: ProjectsScreen,
  NewProject: NewProjectScreen,
};
