export { ImportScreen as default } from '@/features/sharing/import-screen';
