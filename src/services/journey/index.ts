export * from './Journey';
export { hasArrived, type JourneyState } from './journeyState';
export { isOn, mustTurnRound, secondsSlower, type Way } from './way';
export type { KeptJourney } from './ports';
