export * from './subscription.api';
