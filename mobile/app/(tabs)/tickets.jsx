export { default } from '@/screens/tickets/tickets-screen';
