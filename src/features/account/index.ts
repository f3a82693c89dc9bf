import { AccountScreen } from './screens/AccountScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';

export const accountScreens = {
  Account: AccountScreen,
  DeleteAccount: DeleteAccountScreen,
};
