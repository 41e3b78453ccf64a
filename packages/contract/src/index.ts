export * from './ai';
export * from './auth';
export * from './errors';
export * from './hidden';
export * from './limits';
export * from './records';
export * from './text';
export * from './time';
