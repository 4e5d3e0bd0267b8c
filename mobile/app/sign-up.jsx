export { default } from '@/screens/auth/sign-up-screen';
