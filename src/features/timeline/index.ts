export { TimelineScreen } from './screens/TimelineScreen';

export const timelineScreens = {};
