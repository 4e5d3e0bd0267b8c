export { default } from '@/screens/settings/notifications-screen';
