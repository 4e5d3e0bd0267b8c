export { default } from '@/screens/settings/email-screen';
