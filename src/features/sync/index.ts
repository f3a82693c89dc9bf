export { ProjectGate } from './components/ProjectGate';

export const syncScreens = {};
