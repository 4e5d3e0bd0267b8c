export { default } from '@/screens/tickets/new-ticket-screen';
