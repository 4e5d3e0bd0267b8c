export { default } from '@/screens/admin/organisation-screen';
