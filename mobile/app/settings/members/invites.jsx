export { default } from '@/screens/admin/invites-screen';
