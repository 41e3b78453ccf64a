export * from './MomentList';
export * from './MomentRow';
export * from './MomentScreen';
export * from './MomentsScreen';
