export { default } from '@/screens/feed/response-screen';
