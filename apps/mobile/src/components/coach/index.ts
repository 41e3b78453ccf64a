export * from './CoachView';
