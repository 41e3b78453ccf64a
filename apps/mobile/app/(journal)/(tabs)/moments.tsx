export { MomentsScreen as default } from '@/components/moments';
