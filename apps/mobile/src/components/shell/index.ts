export * from './AppFrame';
export * from './CrashScreen';
export * from './ForActiveQuality';
export * from './Interlude';
export * from './JournalNavigator';
export * from './RootNavigator';
export * from './TabNavigator';
