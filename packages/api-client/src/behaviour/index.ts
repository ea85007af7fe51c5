export * from './behaviour.hooks';
export * from './behaviour.writes';
export type { BehaviourEntry } from './pending-behaviour';
