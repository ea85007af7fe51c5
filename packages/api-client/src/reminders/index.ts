export * from './reminders.hooks';
export * from './reminders.writes';
