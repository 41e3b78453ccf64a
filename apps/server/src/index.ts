export { startServer, type RunningServer } from './server';
export { describeSettings, readSettings, type Settings } from './settings';
export { StartError } from './StartError';
