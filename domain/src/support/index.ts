export * from './actions';
export * from './caseFile';
export * from './emergency';
export * from './events';
export * from './inbox';
export * from './issue';
export * from './message';
export * from './ticket';
