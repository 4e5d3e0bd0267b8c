export { default } from '@/screens/settings/password-screen';
