export * from './SupportCard';
export * from './SupportOffer';
