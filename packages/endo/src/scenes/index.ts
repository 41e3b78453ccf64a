export { prepareScenes } from './context';
export { checkInsByWeek, dayOfCheckIn, needsSmallerStep, resistanceAround, tally, type CheckInWeek } from './progress';
export * from './search';
export * from './smallerStep';
export * from './views';
