export { CodeScreen } from './CodeScreen';
export { SetPasswordScreen } from './SetPasswordScreen';
export { SignInScreen } from './SignInScreen';
