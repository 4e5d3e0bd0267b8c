export { default } from '@/screens/tickets/ticket-screen';
