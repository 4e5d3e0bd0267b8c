export { default } from '@/screens/admin/sites-screen';
