export * from './rider';
export * from './signIn';
