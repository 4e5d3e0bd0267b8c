export { default } from '@/screens/admin/site-screen';
