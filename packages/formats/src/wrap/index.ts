export * from './editor-log';
export * from './spreadsheets';
