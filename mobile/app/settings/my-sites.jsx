export { default } from '@/screens/settings/my-sites-screen';
