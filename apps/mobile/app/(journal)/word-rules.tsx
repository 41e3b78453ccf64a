export { WordRulesScreen as default } from '@/components/privacy';
