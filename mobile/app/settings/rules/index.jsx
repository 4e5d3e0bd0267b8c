export { default } from '@/screens/admin/rules-screen';
