export { default } from '@/screens/settings/profile-screen';
