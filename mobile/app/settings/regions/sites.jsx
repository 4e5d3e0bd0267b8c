export { default } from '@/screens/admin/region-sites-screen';
