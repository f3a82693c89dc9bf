export { ShareButton } from './components/ShareButton';
export { useShareAccountData } from './hooks/useShareAccountData';
