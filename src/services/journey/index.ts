export * from './Journey';
export type { JourneyState } from './journeyState';
export { isOn, mustTurnRound, secondsSlower, type Way } from './way';
export type { KeptJourney } from './ports';
