export * from './Journey';
export type { JourneyState } from './journeyState';
export { isOn, secondsSlower, type Way } from './way';
export type { KeptJourney } from './ports';
