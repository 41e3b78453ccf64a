export * from './App';
export * from './browser';
export * from './nodeDevice';
