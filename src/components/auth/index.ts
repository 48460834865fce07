export * from './CodeScreen';
export * from './SetPasswordScreen';
export * from './SignInScreen';
