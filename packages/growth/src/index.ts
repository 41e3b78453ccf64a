export * from './calendar';
export * from './strength';
export * from './unlocks';
