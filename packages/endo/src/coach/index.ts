export * from './context';
export * from './conversation';
export * from './lookBack';
export * from './openers';
export * from './thread';
