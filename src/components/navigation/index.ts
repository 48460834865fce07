export * from './NavigationScreen';
