export { default } from '@/screens/admin/import-screen';
