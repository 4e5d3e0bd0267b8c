export { default } from '@/screens/admin/members-screen';
