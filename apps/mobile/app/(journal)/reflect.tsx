export { ReflectScreen as default } from '@/components/capture';
