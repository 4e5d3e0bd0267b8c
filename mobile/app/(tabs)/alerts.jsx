export { default } from '@/screens/alerts/alerts-screen';
