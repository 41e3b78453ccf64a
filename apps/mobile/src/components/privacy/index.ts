export * from './KeepFromEndo';
export * from './MomentPrivacy';
export * from './OutgoingScreen';
export * from './WordRulesScreen';
