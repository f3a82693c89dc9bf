import { EnterCodeScreen } from './screens/EnterCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

export { PasskeyOffer } from './components/PasskeyOffer';
export { PasskeySection } from './components/PasskeySection';
export { PrivacySheet } from './components/PrivacySheet';

export const authScreens = { SignIn: SignInScreen, EnterCode: EnterCodeScreen };
