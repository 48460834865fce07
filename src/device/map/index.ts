export * from './NativeMap';
