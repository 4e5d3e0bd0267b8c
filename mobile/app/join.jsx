export { default } from '@/screens/auth/join-screen';
