export * from './roads';
export * from './simulatedRiders';
