export { default } from '@/screens/auth/reset-screen';
