export { PreparednessScreen as default } from '@/features/preparedness/preparedness-screen';
