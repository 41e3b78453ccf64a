export * from './PatternsView';
