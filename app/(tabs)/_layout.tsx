export { TabNavigator as default } from '@/bootstrap/tab-navigator';
