export { warmUp } from './context';
export * from './conversation';
export { lookBack } from './lookBack';
export * from './openers';
export * from './thread';
