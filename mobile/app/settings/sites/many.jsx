export { default } from '@/screens/admin/site-list-screen';
