export { ShareButton } from './components/ShareButton';
export {
  type AccountDataSharing,
  useShareAccountData,
} from './hooks/useShareAccountData';
