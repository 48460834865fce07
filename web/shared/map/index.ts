export * from './SceneMap';
