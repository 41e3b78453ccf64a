export * from './analyse';
export * from './dimensions';
export * from './shared';
