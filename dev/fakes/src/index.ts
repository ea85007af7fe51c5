export * from './DemoAccountPicker';
export * from './fake-adapters';
export * from './fake-billing';
