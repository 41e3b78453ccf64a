export * from './App';
export * from './browser';
