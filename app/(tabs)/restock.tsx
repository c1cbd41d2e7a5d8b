export { RestockScreen as default } from '@/features/restock/restock-screen';
