export {LocationIntroScreen} from './screens/LocationIntroScreen';
export {SignInAgainScreen, SignInScreen} from './screens/SignInScreen';
