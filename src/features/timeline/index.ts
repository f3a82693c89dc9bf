export { TimelineScreen } from './screens/TimelineScreen';
