export { AddQualityScreen as default } from '@/components/qualities';
