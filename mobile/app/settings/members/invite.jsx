export { default } from '@/screens/admin/invite-screen';
