export { JournalNavigator as default } from '@/components/shell';

export const unstable_settings = { anchor: '(tabs)' };
