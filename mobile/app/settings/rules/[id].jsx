export { default } from '@/screens/admin/rule-screen';
