export { default } from '@/screens/admin/delete-organisation-screen';
