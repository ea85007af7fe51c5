export * from './spreadsheets.api';
export * from './spreadsheets.hooks';
