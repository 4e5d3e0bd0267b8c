export { default } from '@/screens/auth/sign-in-screen';
