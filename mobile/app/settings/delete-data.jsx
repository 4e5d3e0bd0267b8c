export { default } from '@/screens/settings/delete-data-screen';
