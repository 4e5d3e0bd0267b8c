export { default } from '@/screens/admin/region-screen';
