export * from './labelledJournal';
export * from './loadAnalysed';
export * from './signIn';
export { readJsonLines } from './jsonLines';
