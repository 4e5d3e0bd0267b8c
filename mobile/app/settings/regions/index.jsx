export { default } from '@/screens/admin/regions-screen';
